export { CharitiesScreen as default } from '../../features/donate/charities-screen';

export { CharityScreen as default } from '../../features/donate/charity-screen';

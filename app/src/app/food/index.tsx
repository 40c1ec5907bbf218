export { StoresScreen as default } from '../../features/food/stores-screen';

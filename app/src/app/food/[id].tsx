export { MenuScreen as default } from '../../features/food/menu-screen';

export { CartScreen as default } from '../../features/food/cart/cart-screen';

export { OrderScreen as default } from '../../features/food/orders/order-screen';

export { OrdersScreen as default } from '../../features/food/orders/orders-screen';

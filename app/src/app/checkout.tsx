export { CheckoutScreen as default } from '../core/checkout/checkout-screen';

export { ReceiptScreen as default } from '../../core/checkout/receipt/receipt-screen';

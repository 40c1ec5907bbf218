export { BillScreen as default } from '../../features/instore/bill-screen';

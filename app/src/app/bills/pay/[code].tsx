export { BillerScreen as default } from '../../../features/bills/biller-screen';

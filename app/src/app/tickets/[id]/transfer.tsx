export { TransferScreen as default } from '../../../features/tickets/transfer-screen';

export { TokenScreen as default } from '../../../features/bills/token-screen';

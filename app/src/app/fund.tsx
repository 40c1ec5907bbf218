export { FundScreen as default } from '../features/wallet/fund-screen';

export { TokensScreen as default } from '../../../features/bills/tokens';

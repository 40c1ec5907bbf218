export { LotteryScreen as default } from '../../features/lottery/lottery-screen';

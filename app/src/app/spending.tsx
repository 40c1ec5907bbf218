export { SpendingScreen as default } from '../features/activity/spending-screen';

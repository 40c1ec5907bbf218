export { CloseScreen as default } from '../../features/account/close-screen';

export { NoticesScreen as default } from '../core/notices/notices-screen';

export { ScanScreen as default } from '../../features/instore/scan-screen';

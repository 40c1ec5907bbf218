export { EntriesScreen as default } from '../../features/lottery/entries-screen';

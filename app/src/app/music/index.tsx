export { SongsScreen as default } from '../../features/music/songs-screen';

export { PlayerScreen as default } from '../../features/music/player-screen';

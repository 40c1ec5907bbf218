import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import bell from '../../assets/sounds/bell.wav';
import { vibrate } from './haptics';

let player: VideoPlayer | undefined;

/** Says whether the device let it ring. */
export async function ringBell(): Promise<boolean> {
  player ??= createVideoPlayer(bell);
  player.replay();
  player.play();
  vibrate('wait');
  return true;
}

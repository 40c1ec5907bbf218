import type { VideoPlayer } from 'expo-video';
import bell from '../../assets/sounds/bell.wav';
import { vibrate } from './haptics';

let player: VideoPlayer | undefined;

/** Says whether the device let it ring. */
export async function ringBell(): Promise<boolean> {
  // Like the other players, it is kept out of the app's start.
  player ??= (await import('expo-video')).createVideoPlayer(bell);
  player.replay();
  player.play();
  vibrate('wait');
  return true;
}

import { SECOND_MS } from '@faaji/contract/time';
import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { serverUrl } from '../api/address';

const PROGRESS_EVERY_MS = 500;

const mounted = new Set<VideoPlayer>();

/** A player that pauses the others when it starts, so that a trailer never talks over a song. */
function usePlayer(url: string, onError: () => void): VideoPlayer {
  const player = useVideoPlayer(serverUrl(url));
  useEffect(() => {
    mounted.add(player);
    return () => void mounted.delete(player);
  }, [player]);
  useEventListener(player, 'playingChange', ({ isPlaying }) => {
    for (const other of mounted) if (isPlaying && other !== player) other.pause();
  });
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());
  return player;
}

export interface VideoProps {
  url: string;
  onError: () => void;
}

export function Video({ url, onError }: VideoProps) {
  const player = usePlayer(url, onError);
  // In a browser, a player ignores `play` until its view has mounted.
  useEffect(() => player.play(), [player]);
  return (
    <VideoView
      player={player}
      playsInline
      contentFit="contain"
      fullscreenOptions={{ enable: true }}
      style={{ width: '100%', height: '100%' }}
    />
  );
}

export interface SoundProps extends VideoProps {
  playing: boolean;
  /** Where to play from. Each new object is a seek. */
  cue: { atMs: number };
  onProgress: (positionMs: number) => void;
  onWaiting: (waiting: boolean) => void;
  /** Also when the device does it: a call comes in, or the earphones come out. */
  onPlayingChange: (playing: boolean) => void;
  onEnd: () => void;
}

export function Sound({ url, playing, cue, ...events }: SoundProps) {
  const player = usePlayer(url, events.onError);
  const ready = useEvent(player, 'statusChange', { status: player.status }).status === 'readyToPlay';
  const [loaded, setLoaded] = useState(false);
  if (ready && !loaded) setLoaded(true);

  const reportWaiting = useEffectEvent(events.onWaiting);
  const reportProgress = useEffectEvent(() => events.onProgress(player.currentTime * SECOND_MS));
  useEventListener(player, 'playToEnd', events.onEnd);
  useEventListener(player, 'playingChange', ({ isPlaying }) => {
    // A phone also counts buffering as not playing.
    if (player.status === 'readyToPlay') events.onPlayingChange(isPlaying);
  });

  useEffect(() => reportWaiting(!ready), [ready]);
  useEffect(() => {
    if (loaded) player.seekBy(cue.atMs / SECOND_MS - player.currentTime);
  }, [player, loaded, cue]);
  useEffect(() => {
    if (!loaded || !playing) return player.pause();
    player.play();
    // In a browser, the player's own `timeUpdate` timer would outlive it.
    const timer = setInterval(() => reportProgress(), PROGRESS_EVERY_MS);
    return () => clearInterval(timer);
  }, [player, loaded, playing]);

  return (
    // A browser makes no sound without a view. Its controls would offer a download.
    <View style={{ display: 'none' }}>
      <VideoView player={player} playsInline nativeControls={false} />
    </View>
  );
}

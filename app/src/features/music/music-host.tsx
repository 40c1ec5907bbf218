import { useSegments } from 'expo-router';
import { type PropsWithChildren, useEffect } from 'react';
import { useOnline } from '../../api/connection';
import { Sound } from '../../device/media';
import { Column } from '../../ui/layout';
import { MiniPlayer } from './mini-player';
import { noteWaiting, playNext, recover, setPlaying, stop, usePlayback } from './playback';

/** Keeps the music going behind every screen, until the person signs out. */
export function MusicHost({ children }: PropsWithChildren) {
  const route = useSegments().join('/');
  // The tabs keep the mini-player above their bar.
  const hasOwnControls = route.startsWith('(tabs)') || route === 'music/player';
  useEffect(() => stop, []);
  return (
    <Column grow>
      {children}
      {!hasOwnControls && <MiniPlayer atFoot />}
      <Speaker />
    </Column>
  );
}

function Speaker() {
  const { url, playing, cue } = usePlayback();
  const online = useOnline();
  useEffect(() => {
    if (playing && !online) setPlaying(false);
  }, [playing, online]);

  return url ? (
    <Sound
      url={url}
      playing={playing}
      cue={cue}
      onProgress={(positionMs) => usePlayback.setState({ positionMs })}
      onWaiting={noteWaiting}
      onPlayingChange={setPlaying}
      onEnd={playNext}
      onError={recover}
    />
  ) : null;
}

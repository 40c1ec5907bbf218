import { useEffect, useEffectEvent, useState } from 'react';
import type { SoundProps, VideoProps } from './players';

/** On the web, the players' code is fetched when something first plays. That can fail, as the media can. */
function usePlayers(onError: () => void) {
  const [players, setPlayers] = useState<typeof import('./players')>();
  const fail = useEffectEvent(onError);
  useEffect(() => {
    import('./players').then(setPlayers, () => fail());
  }, []);
  return players;
}

/** Fills its parent, with the device's controls. It loads and plays as soon as it is rendered. */
export function Video(props: VideoProps) {
  const players = usePlayers(props.onError);
  return players && <players.Video {...props} />;
}

/** Plays a recording, and draws nothing. */
export function Sound(props: SoundProps) {
  const players = usePlayers(props.onError);
  return players && <players.Sound key={props.url} {...props} />;
}

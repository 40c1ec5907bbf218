import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { ActivityIndicator } from 'react-native';
import { useOnline } from '../../api/connection';
import { type Glyph, Icon } from '../../ui/icon';
import { useColours } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { nextSong, playNext, setPlaying, usePlayback } from './playback';

const MAIN_SIZE = 72;

/** Why the music has stopped, if it was not asked to. */
export function useSilenceReason(): string | undefined {
  const problem = usePlayback((playback) => playback.problem);
  return useOnline() ? problem : 'Reconnect to listen.';
}

interface ControlProps {
  icon: Glyph;
  label: string;
  onPress: () => void;
  /** The large yellow one. */
  main?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

/** A player's button, for a dark ground. */
export function Control({ icon, label, onPress, main, busy, disabled }: ControlProps) {
  const colours = useColours();
  const colour = main ? 'onAction' : 'onBrand';
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={onPress}
      style={[
        { alignItems: 'center', borderRadius: radius.round, opacity: disabled ? 0.4 : 1 },
        main && { width: MAIN_SIZE, height: MAIN_SIZE, backgroundColor: colours.action },
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[colour]} />
      ) : (
        <Icon glyph={icon} size={main ? 32 : 24} colour={colour} />
      )}
    </Touchable>
  );
}

export function PlayButton({ main }: { main?: boolean }) {
  const { playing, waiting } = usePlayback();
  return (
    <Control
      {...(playing ? { icon: Pause, label: 'Pause' } : { icon: Play, label: 'Play' })}
      main={main}
      busy={playing && waiting}
      disabled={!useOnline()}
      onPress={() => setPlaying(!playing)}
    />
  );
}

export function NextButton() {
  const [next, online] = [usePlayback(nextSong), useOnline()];
  return <Control icon={SkipForward} label="Next song" disabled={!next || !online} onPress={playNext} />;
}

import { router } from 'expo-router';
import Music from 'lucide-react-native/icons/music';
import X from 'lucide-react-native/icons/x';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { CENTRED_COLUMN } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useColours } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { Control, NextButton, PlayButton, useSilenceReason } from './controls';
import { stop, usePlayback } from './playback';

const COVER_SIZE = 40;

/** Takes room of its own under the screen, so it covers nothing. */
export function MiniPlayer({ atFoot }: { atFoot?: boolean }) {
  const { song, positionMs } = usePlayback();
  const { brand, action } = useColours();
  const { bottom } = useSafeAreaInsets();
  const reason = useSilenceReason();
  if (!song) return null;

  return (
    <Column
      role="region"
      aria-label="Mini-player"
      // At the foot it takes over the strip that the screen leaves for the home bar.
      style={[{ backgroundColor: brand }, atFoot && { marginTop: -bottom, paddingBottom: bottom }]}
    >
      <Row gap={0} padding={4} style={[CENTRED_COLUMN, { paddingLeft: 16 }]}>
        <Touchable style={{ flex: 1 }} onPress={() => router.push('/music/player')}>
          <Row gap={12} style={{ paddingVertical: 4 }}>
            <Picture
              url={song.coverUrl}
              width={COVER_SIZE}
              height={COVER_SIZE}
              corner={8}
              placeholder={Music}
            />
            <Column grow>
              <Text variant="small" strong colour="onBrand" numberOfLines={1}>
                {song.title}
              </Text>
              <Text variant="caption" colour="onBrandMuted" numberOfLines={reason ? 2 : 1} aria-live="polite">
                {reason ?? song.artist}
              </Text>
            </Column>
          </Row>
        </Touchable>
        <PlayButton />
        <NextButton />
        <Control icon={X} label="Stop the music" onPress={stop} />
      </Row>
      <Column
        style={{
          height: 2,
          width: `${Math.min(1, positionMs / song.durationMs) * 100}%`,
          backgroundColor: action,
        }}
      />
    </Column>
  );
}

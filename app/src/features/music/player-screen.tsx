import type { Song } from '@faaji/contract/api/music';
import { formatDay, SECOND_MS } from '@faaji/contract/time';
import { Redirect } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Music from 'lucide-react-native/icons/music';
import SkipBack from 'lucide-react-native/icons/skip-back';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useNow } from '../../api/clock';
import { useOnline } from '../../api/connection';
import { Callout } from '../../ui/callout';
import { Card, Column, Row } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { Fact } from '../../ui/rows';
import { Screen, useColumnWidth } from '../../ui/screen';
import { Slider } from '../../ui/slider';
import { Heading, Text } from '../../ui/text';
import { Theme } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { Control, NextButton, PlayButton } from './controls';
import { nextSong, playPrevious, seek, usePlayback } from './playback';
import { formatLength } from './words';

const KEY_STEP_MS = 5 * SECOND_MS;
/** The cover takes no more of the window's height, so the controls stay in view on a small phone. */
const COVER_SHARE = 0.4;

export function PlayerScreen() {
  const song = usePlayback((playback) => playback.song);
  const problem = usePlayback((playback) => playback.problem);
  const online = useOnline();
  const coverSize = Math.min(useColumnWidth() - 32, useWindowDimensions().height * COVER_SHARE);
  if (!song) return <Redirect href="/music" />;

  return (
    <Theme alwaysDark>
      <StatusBar style="light" />
      <Screen title="Now playing" offlineNote="Songs play only online.">
        {online && problem ? <Callout tone="bad">{problem}</Callout> : null}
        <Column align="center">
          <Picture
            url={song.coverUrl}
            width={coverSize}
            height={coverSize}
            corner={radius.sheet}
            placeholder={Music}
          />
        </Column>
        <Column>
          <Heading variant="title">{song.title}</Heading>
          <Text colour="muted">{song.artist}</Text>
          <SeekBar key={song.id} durationMs={song.durationMs} />
          <Row gap={24} justify="center">
            <Control icon={SkipBack} label="Previous song" disabled={!online} onPress={playPrevious} />
            <PlayButton main />
            <NextButton />
          </Row>
        </Column>
        <About song={song} />
      </Screen>
    </Theme>
  );
}

function SeekBar({ durationMs }: { durationMs: number }) {
  const positionMs = usePlayback((playback) => playback.positionMs);
  const [draggedMs, setDraggedMs] = useState<number>();
  const shownMs = Math.min(draggedMs ?? positionMs, durationMs);
  const times = [shownMs, durationMs].map(formatLength);
  return (
    <>
      <Slider
        label="Position in the song"
        value={shownMs}
        valueText={times.join(' of ')}
        max={durationMs}
        keyStep={KEY_STEP_MS}
        onDrag={setDraggedMs}
        onChange={(atMs) => {
          seek(atMs);
          setDraggedMs(undefined);
        }}
      />
      <Row aria-hidden justify="space-between" style={{ marginTop: -8, pointerEvents: 'none' }}>
        {times.map((time, index) => (
          <Text key={index} variant="caption" colour="muted">
            {time}
          </Text>
        ))}
      </Row>
    </>
  );
}

function About({ song }: { song: Song }) {
  const next = usePlayback(nextSong);
  return (
    <Card gap={8}>
      {song.notes ? <Text variant="small">{song.notes}</Text> : null}
      <Fact label="Released" value={formatDay(song.releaseAt, useNow())} />
      <Fact label="Up next" value={next ? next.title : 'This is the last song'} />
    </Card>
  );
}

import type { Song } from '@faaji/contract/api/music';
import { formatDay } from '@faaji/contract/time';
import { APP_NAME } from '@faaji/contract/words';
import { router } from 'expo-router';
import Music from 'lucide-react-native/icons/music';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { usePages } from '../../api/client';
import { useNow } from '../../api/clock';
import { useOnline } from '../../api/connection';
import { BrandCard, CLOTH_WIDTH } from '../../ui/brand-card';
import { IconDisc } from '../../ui/icon';
import { Card, Column, Row } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { Picture } from '../../ui/picture';
import { Screen } from '../../ui/screen';
import { Empty } from '../../ui/states';
import { Heading, Text } from '../../ui/text';
import { useColours } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { setPlaying, start, usePlayback } from './playback';
import { formatLength } from './words';

const COVER_SIZE = 80;

export function SongsScreen() {
  const songs = usePages('GET /songs', {});
  const now = useNow();
  return (
    <Screen title="Music" scroll={false} offlineNote="Songs play only online.">
      <PagedList
        query={songs}
        header={<Banner />}
        renderItem={(song) => <SongCard song={song} queue={songs.data ?? []} now={now} />}
        empty={
          <Empty
            icon={Music}
            title="No songs yet"
            detail="The next exclusive will show here."
            action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
          />
        }
      />
    </Screen>
  );
}

const Banner = () => (
  <BrandCard gap={4} clothRows={6} style={{ paddingRight: CLOTH_WIDTH + 12 }}>
    <Heading variant="heading" colour="onBrand">
      Hear it here first
    </Heading>
    <Text variant="small" colour="onBrandMuted">
      Songs that stream on {APP_NAME} before they are out anywhere else.
    </Text>
  </BrandCard>
);

function SongCard({ song, queue, now }: { song: Song; queue: Song[]; now: number }) {
  const { link } = useColours();
  const current = usePlayback((playback) => playback.song?.id === song.id);
  const playing = usePlayback((playback) => current && playback.playing);
  const online = useOnline();
  const facts = `${formatDay(song.releaseAt, now)} · ${formatLength(song.durationMs)}`;
  return (
    <Card gap={8} padding={12} style={current && { borderColor: link }}>
      <Touchable
        aria-label={`${playing ? 'Pause' : 'Play'} ${song.title}, ${song.artist}, ${facts}`}
        disabled={!online}
        onPress={() => (current ? setPlaying(!playing) : start(song, queue))}
      >
        <Row gap={12}>
          <Picture url={song.coverUrl} width={COVER_SIZE} height={COVER_SIZE} placeholder={Music} />
          <Column grow>
            <Text strong colour={current ? 'link' : 'ink'}>
              {song.title}
            </Text>
            <Text variant="small">{song.artist}</Text>
            <Text variant="caption" colour="muted" style={{ marginTop: 4 }}>
              {facts}
            </Text>
          </Column>
          <IconDisc
            glyph={playing ? Pause : Play}
            size={44}
            tone={online ? 'link' : 'muted'}
            solid={playing}
          />
        </Row>
      </Touchable>
      {song.notes ? (
        <Text variant="small" colour="muted" numberOfLines={3}>
          {song.notes}
        </Text>
      ) : null}
    </Card>
  );
}

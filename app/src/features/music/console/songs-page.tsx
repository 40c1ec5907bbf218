import type { ManagedSong } from '@faaji/contract/api/music';
import { formatWhen } from '@faaji/contract/time';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Music from 'lucide-react-native/icons/music';
import { usePages } from '../../../api/client';
import { serverNow } from '../../../api/clock';
import { ConsoleScreen } from '../../../core/console/console-screen';
import { AddButton, useOpenRow } from '../../../core/console/open-row';
import type { ConsolePage } from '../../../core/console/pages';
import { Pictured, Table, type TableColumn } from '../../../core/console/table';
import { Badge } from '../../../ui/badge';
import { Picture } from '../../../ui/picture';
import { Empty } from '../../../ui/states';
import { formatLength } from '../words';
import { SongPanel } from './song-panel';

const STATUSES = {
  scheduled: { label: 'Scheduled', tone: 'wait', icon: Clock },
  released: { label: 'Released', tone: 'good', icon: Check },
  withdrawn: { label: 'Withdrawn', tone: 'muted', icon: EyeOff },
} as const;

const COLUMNS: TableColumn<ManagedSong>[] = [
  {
    title: 'Song',
    share: 2,
    cell: (song) => (
      <Pictured title={song.title} detail={`${song.artist} · ${formatLength(song.durationMs)}`}>
        <Picture url={song.coverUrl} width={44} height={44} corner={8} placeholder={Music} />
      </Pictured>
    ),
  },
  {
    title: 'Release',
    cell: (song) => formatWhen(song.releaseAt, serverNow()),
  },
  { title: 'Status', right: true, cell: (song) => <Badge {...STATUSES[song.status]} /> },
];

function Songs() {
  const songs = usePages('GET /admin/songs', {});
  const { openId, row: song, isNew, close } = useOpenRow(songs.data);
  return (
    <ConsoleScreen
      title="Songs"
      subtitle="Until its release, only admins can see or hear a song."
      actions={<AddButton label="Add song" />}
      panel={(song || isNew) && <SongPanel key={openId} song={song} onClose={close} />}
    >
      <Table
        query={songs}
        columns={COLUMNS}
        opens
        empty={<Empty icon={Music} title="No songs yet" detail="Add a song, and choose when it comes out." />}
      />
    </ConsoleScreen>
  );
}

export const songsPage: ConsolePage = {
  slug: 'songs',
  label: 'Songs',
  icon: Music,
  place: 'admin',
  Page: Songs,
};

import type { DoorShow } from '@faaji/contract/api/door';
import { plural } from '@faaji/contract/words';
import { StatusBar } from 'expo-status-bar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import { useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { useNow } from '../../api/clock';
import { Viewfinder, type ViewfinderHandle } from '../../core/scanner/viewfinder';
import { useMe } from '../../core/session';
import { IconButton } from '../../ui/button';
import { Column } from '../../ui/layout';
import { goBack, Screen } from '../../ui/screen';
import { Empty } from '../../ui/states';
import { Theme } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { Actions } from './actions';
import { useChosenShow } from './chosen-show';
import { CodeSheet } from './code-sheet';
import { ConflictsSheet } from './conflicts-sheet';
import { LiveHeadcount } from './headcount';
import { ListStatus } from './list-status';
import { Outcome } from './outcome';
import { ShowSheet } from './show-sheet';
import { useOfflineDoor } from './use-offline-door';
import { useScans } from './use-scans';
import { describeShow, rulingOn } from './words';

export function DoorScreen({ storeId }: { storeId: string }) {
  const store = useMe().stores.find(({ id }) => id === storeId);
  return (
    <Theme alwaysDark>
      <StatusBar style="light" />
      {store ? <Door storeId={storeId} venue={`${store.name}, ${store.area}`} /> : <StaffOnly />}
    </Theme>
  );
}

const StaffOnly = () => (
  <Screen title="Door" onClose={goBack}>
    <Empty
      icon={Lock}
      title="For this venue’s staff"
      detail="Ask its owner to add your phone number."
      action={{ label: 'Go back', onPress: goBack }}
    />
  </Screen>
);

function leave(unsynced: number): void {
  if (unsynced > 0) {
    showToast({
      icon: CloudUpload,
      title: `${plural(unsynced, 'scan')} still to sync`,
      detail: 'Stay signed in until you have a network again.',
    });
  }
  goBack();
}

function Door({ storeId, venue }: { storeId: string; venue: string }) {
  const now = useNow();
  const [show, setShow] = useChosenShow(storeId);
  const [sheet, setSheet] = useState<'code' | 'show' | 'conflicts'>();
  const viewfinder = useRef<ViewfinderHandle>(null);
  const readiness = useOfflineDoor(storeId, show?.id);
  const { door, status } = readiness;
  const scans = useScans(door, show);

  const closeSheet = () => setSheet(undefined);
  function scanNext() {
    scans.clear();
    viewfinder.current?.rescan();
  }
  function chooseShow(chosen: DoorShow | undefined) {
    setShow(chosen);
    closeSheet();
    scanNext();
  }

  return (
    <Screen
      title="Door"
      subtitle={show ? describeShow(show, now) : `${venue} · Any show`}
      onClose={() => leave(status.unsynced)}
      action={<IconButton icon={CalendarClock} label="Choose a show" onPress={() => setSheet('show')} />}
      offlineNote={false}
      scroll={false}
      footer={<Actions scans={scans} onNext={scanNext} onType={() => setSheet('code')} />}
    >
      <ListStatus readiness={readiness} onConflicts={() => setSheet('conflicts')} />
      <ScrollView tabIndex={0} contentContainerStyle={{ flexGrow: 1 }}>
        <Viewfinder
          ref={viewfinder}
          paused={scans.isPending || sheet !== undefined}
          frameColour={scans.verdict && rulingOn(scans.verdict).tone}
          onCode={scans.check}
        />
        <Column aria-live="assertive" justify="center" style={{ minHeight: 188 }}>
          <Outcome scans={scans} />
        </Column>
        <LiveHeadcount storeId={storeId} show={show ?? scans.lastShow} listed={status.shows} />
      </ScrollView>
      {sheet === 'code' && <CodeSheet onCode={scans.check} onClose={closeSheet} />}
      {sheet === 'show' && (
        <ShowSheet
          storeId={storeId}
          listed={status.shows}
          chosen={show}
          onChoose={chooseShow}
          onClose={closeSheet}
        />
      )}
      {sheet === 'conflicts' && (
        <ConflictsSheet
          conflicts={status.conflicts}
          onDismiss={() => door.dismissConflicts().then(closeSheet)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

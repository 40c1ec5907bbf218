import type { DoorShow } from '@faaji/contract/api/door';
import { StatusBar } from 'expo-status-bar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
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
import { Actions } from './actions';
import { CodeSheet } from './code-sheet';
import { LiveHeadcount } from './headcount';
import { Outcome } from './outcome';
import { ShowSheet } from './show-sheet';
import { useScans } from './use-scans';
import { describeShow, VERDICTS } from './words';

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

function Door({ storeId, venue }: { storeId: string; venue: string }) {
  const now = useNow();
  const [show, setShow] = useState<DoorShow>();
  const [sheet, setSheet] = useState<'code' | 'show'>();
  const viewfinder = useRef<ViewfinderHandle>(null);
  const scans = useScans(storeId, show);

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
      onClose={goBack}
      action={<IconButton icon={CalendarClock} label="Choose a show" onPress={() => setSheet('show')} />}
      offlineNote="Tickets can’t be checked."
      scroll={false}
      footer={<Actions scans={scans} onNext={scanNext} onType={() => setSheet('code')} />}
    >
      <ScrollView tabIndex={0} contentContainerStyle={{ flexGrow: 1 }}>
        <Viewfinder
          ref={viewfinder}
          paused={scans.isPending || sheet !== undefined}
          frameColour={scans.verdict && VERDICTS[scans.verdict.result].tone}
          onCode={scans.check}
        />
        <Column aria-live="assertive" justify="center" style={{ minHeight: 200 }}>
          <Outcome scans={scans} />
        </Column>
        <LiveHeadcount storeId={storeId} show={show ?? scans.lastShow} />
      </ScrollView>
      {sheet === 'code' && <CodeSheet onCode={scans.check} onClose={closeSheet} />}
      {sheet === 'show' && (
        <ShowSheet storeId={storeId} chosen={show} onChoose={chooseShow} onClose={closeSheet} />
      )}
    </Screen>
  );
}

import type { ActivityType } from '@faaji/contract/api/payments';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { usePages } from '../../api/client';
import { useNow } from '../../api/clock';
import { NoticeBell } from '../../core/notices/bell';
import { useUnreadNotice } from '../../core/notices/unread';
import { ACTIVITY_TYPES, SERVICES } from '../../core/services';
import { Button } from '../../ui/button';
import { Chip, Rail } from '../../ui/chip';
import { Row, Words } from '../../ui/layout';
import { MenuItem } from '../../ui/menu-item';
import { PagedList } from '../../ui/paged-list';
import { ItemCard } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { EntryRow } from './entry-row';
import { NoActivity } from './no-activity';
import { StatementSheet } from './statement-sheet';

export function ActivityScreen() {
  const [type, setType] = useState<ActivityType>();
  const entries = usePages('GET /activity', { query: { type } });
  const now = useNow();
  const showAll = () => setType(undefined);
  return (
    <Screen tab title="Activity" action={<NoticeBell />} scroll={false}>
      <PagedList
        joined
        query={entries}
        header={
          <>
            <UnreadNotice />
            <Reports />
            <Rail>
              <Chip label="All" selected={!type} onPress={showAll} />
              {ACTIVITY_TYPES.map((option) => (
                <Chip
                  key={option}
                  label={SERVICES[option].label}
                  selected={option === type}
                  onPress={() => setType(option)}
                />
              ))}
            </Rail>
          </>
        }
        renderItem={(entry) => <EntryRow entry={entry} now={now} />}
        empty={
          type ? (
            <NoActivity
              detail={`Nothing under ${SERVICES[type].label} yet.`}
              action={{ label: 'Show everything', onPress: showAll }}
            />
          ) : (
            <NoActivity />
          )
        }
      />
    </Screen>
  );
}

/** A ticket that arrived or a recharge that failed moved no money, so it has no entry in the list. */
function UnreadNotice() {
  const notice = useUnreadNotice();
  return (
    notice && (
      <ItemCard>
        <MenuItem
          icon={Bell}
          title="New notice"
          subtitle={notice.title}
          onPress={() => router.push('/notices')}
        />
      </ItemCard>
    )
  );
}

function Reports() {
  const [choosingPeriod, setChoosingPeriod] = useState(false);
  return (
    <Row wrap>
      <Words>
        <Button compact icon={ChartBar} label="Spending" onPress={() => router.push('/spending')} />
      </Words>
      <Words>
        <Button compact icon={Download} label="Statement" onPress={() => setChoosingPeriod(true)} />
      </Words>
      {choosingPeriod && <StatementSheet onClose={() => setChoosingPeriod(false)} />}
    </Row>
  );
}

import type { ActivityType } from '@faaji/contract/api/payments';
import { useState } from 'react';
import { usePages } from '../../api/client';
import { useNow } from '../../api/clock';
import { ACTIVITY_TYPES, SERVICES } from '../../core/services';
import { Chip, Rail } from '../../ui/chip';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { EntryRow } from './entry-row';
import { NoActivity } from './no-activity';

export function ActivityScreen() {
  const [type, setType] = useState<ActivityType>();
  const entries = usePages('GET /activity', { query: { type } });
  const now = useNow();
  const showAll = () => setType(undefined);
  return (
    <Screen tab title="Activity" scroll={false}>
      <PagedList
        joined
        query={entries}
        header={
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

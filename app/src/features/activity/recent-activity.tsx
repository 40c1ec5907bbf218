import { router } from 'expo-router';
import { useApi } from '../../api/client';
import { useNow } from '../../api/clock';
import { RECENT_ACTIVITY } from '../../core/offline/kept';
import { Button } from '../../ui/button';
import { ItemCard, Section } from '../../ui/rows';
import { Loaded } from '../../ui/states';
import { EntryRow } from './entry-row';
import { NoActivity } from './no-activity';

export function RecentActivity() {
  const recent = useApi(...RECENT_ACTIVITY);
  const now = useNow();
  return (
    <Section
      title="Recent activity"
      action={<Button compact variant="link" label="See all" onPress={() => router.navigate('/activity')} />}
    >
      <Loaded query={recent} skeleton={[200]}>
        {({ items }) => (
          <ItemCard>
            {items.length === 0 && <NoActivity />}
            {items.map((entry) => (
              <EntryRow key={entry.id} entry={entry} now={now} />
            ))}
          </ItemCard>
        )}
      </Loaded>
    </Section>
  );
}

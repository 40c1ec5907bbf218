import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useApi, usePages } from '../../api/client';
import { remembered } from '../../device/storage';
import { Chip, Rail } from '../../ui/chip';
import { SearchField } from '../../ui/fields';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { useSettled } from '../../ui/settled';
import { Empty } from '../../ui/states';
import { EventCard } from './event-card';

const EVERYWHERE = '';

const useChoices = remembered('event-filters', { city: EVERYWHERE });
const chooseCity = (city: string) => void useChoices.setState({ city });

export function EventsScreen() {
  const { city } = useChoices();
  const [typed, setTyped] = useState('');
  const search = useSettled(typed.trim());
  const events = usePages('GET /events', { query: { city, search } });
  const showAll = () => {
    setTyped('');
    chooseCity(EVERYWHERE);
  };
  const header = (
    <>
      <SearchField label="Search events" value={typed} onChangeText={setTyped} />
      <Cities chosen={city} />
    </>
  );
  const empty =
    search || city ? (
      <Empty
        icon={Search}
        title={search ? 'No events match' : `Nothing is on in ${city}`}
        detail="Try another word or another city."
        action={{ label: 'Show all events', onPress: showAll }}
      />
    ) : (
      <Empty
        icon={CalendarDays}
        title="No events yet"
        detail="New ones appear here as they go on sale."
        action={{ label: 'Check again', onPress: events.refetch }}
      />
    );
  return (
    <Screen title="Events" scroll={false}>
      <PagedList
        query={events}
        header={header}
        empty={empty}
        renderItem={(event) => <EventCard event={event} />}
      />
    </Screen>
  );
}

function Cities({ chosen }: { chosen: string }) {
  const cities = useApi('GET /event-cities', {}).data?.cities ?? [];
  return (
    <Rail>
      {[...new Set([EVERYWHERE, ...cities, chosen])].map((city) => (
        <Chip
          key={city}
          label={city || 'All cities'}
          selected={city === chosen}
          onPress={() => chooseCity(city)}
        />
      ))}
    </Rail>
  );
}

import { LIMITS } from '@faaji/contract/limits';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Popcorn from 'lucide-react-native/icons/popcorn';
import { useState } from 'react';
import { useApi } from '../../api/client';
import { remembered } from '../../device/storage';
import { Badge } from '../../ui/badge';
import { Chip, Rail } from '../../ui/chip';
import { Item, ItemCard } from '../../ui/rows';
import { Sheet } from '../../ui/sheet';
import { Loaded } from '../../ui/states';

interface Choices {
  city: string;
  cinema: { id: string; name: string } | null;
  imax: boolean;
}

const useChoices = remembered<Choices>('movie-filters', { city: 'Lagos', cinema: null, imax: false });

/** The filters that the list and a movie's showtimes share, as a query. */
export function useFilter() {
  const { city, cinema, imax } = useChoices();
  return { city, cinemaId: cinema?.id, imax };
}

export const clearFilters = (): void => void useChoices.setState({ cinema: null, imax: false });

export function Filters() {
  const { city, cinema, imax } = useChoices();
  const [asking, setAsking] = useState<'city' | 'cinema'>();
  const choose = (choice: Partial<Choices>) => {
    useChoices.setState(choice);
    setAsking(undefined);
  };
  return (
    <>
      <Rail>
        <Chip icon={MapPin} label={city} onPress={() => setAsking('city')} />
        <Chip icon={Popcorn} label={cinema?.name ?? 'All cinemas'} onPress={() => setAsking('cinema')} />
        <Chip label="IMAX" selected={imax} onPress={() => choose({ imax: !imax })} />
      </Rail>
      {asking && (
        <Sheet title={`Choose a ${asking}`} onClose={() => setAsking(undefined)}>
          {asking === 'city' ? <Cities onChoose={choose} /> : <Cinemas onChoose={choose} />}
        </Sheet>
      )}
    </>
  );
}

interface OptionsProps {
  onChoose: (choice: Partial<Choices>) => void;
}

const CHOSEN = <Badge icon={Check} label="Chosen" />;

function Cities({ onChoose }: OptionsProps) {
  const chosen = useChoices();
  return (
    <Loaded query={useApi('GET /cinema-cities', {})}>
      {({ cities }) => (
        <ItemCard>
          {[...new Set([...cities, chosen.city])].map((city) => (
            <Item
              key={city}
              title={city}
              after={city === chosen.city && CHOSEN}
              onPress={() => onChoose({ city, cinema: null })}
            />
          ))}
        </ItemCard>
      )}
    </Loaded>
  );
}

function Cinemas({ onChoose }: OptionsProps) {
  const { city, cinema } = useChoices();
  return (
    <Loaded query={useApi('GET /stores', { query: { kind: 'cinema', city, limit: LIMITS.pageItems } })}>
      {({ items }) => (
        <ItemCard>
          <Item
            title={`All cinemas in ${city}`}
            after={!cinema && CHOSEN}
            onPress={() => onChoose({ cinema: null })}
          />
          {items.map(({ id, name, area }) => (
            <Item
              key={id}
              title={name}
              subtitle={area}
              after={id === cinema?.id && CHOSEN}
              onPress={() => onChoose({ cinema: { id, name } })}
            />
          ))}
        </ItemCard>
      )}
    </Loaded>
  );
}

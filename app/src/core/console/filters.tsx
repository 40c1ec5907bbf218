import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Chip } from '../../ui/chip';
import type { FieldProps } from '../../ui/field';
import { SearchField } from '../../ui/fields';
import { Row } from '../../ui/layout';
import { useSettled } from '../../ui/settled';

/** The box above a list, and what is in it once typing pauses. A link can fill it in with `?search=`. */
export function useSearch(field: FieldProps) {
  const [typed, setTyped] = useState(useLocalSearchParams<{ search?: string }>().search ?? '');
  const box = <SearchField {...field} value={typed} onChangeText={setTyped} />;
  return { search: useSettled(typed.trim()), box, clear: () => setTyped('') };
}

export const useStoreSearch = () => useSearch({ label: 'Search stores', placeholder: 'Name, area or city' });

interface Filter {
  label: string;
  value: string | boolean | undefined;
}

/** The chips above a list, and the value of the chosen one, which starts as the first. */
export function useFilter<const Filters extends readonly [Filter, ...Filter[]]>(filters: Filters) {
  const [chosen, choose] = useState<Filters[number]['value']>(filters[0].value);
  const chips = (
    <Row wrap>
      {filters.map(({ label, value }) => (
        <Chip key={String(value)} label={label} selected={value === chosen} onPress={() => choose(value)} />
      ))}
    </Row>
  );
  return [chosen, chips] as const;
}

import { LIMITS } from '@faaji/contract/limits';
import { useState } from 'react';
import { SearchField } from '../../ui/fields';
import { useSettled } from '../../ui/settled';

/** The box above an admin's list of stores, and what is in it once typing pauses. */
export function useStoreSearch() {
  const [typed, setTyped] = useState('');
  const box = (
    <SearchField
      label="Search stores"
      placeholder="Name, area or city"
      maxLength={LIMITS.nameLength}
      value={typed}
      onChangeText={setTyped}
    />
  );
  return { search: useSettled(typed.trim()), box };
}

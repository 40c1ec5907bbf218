import type { Seat } from '@faaji/contract/seats';
import { useState } from 'react';
import { Platform, type View } from 'react-native';
import { neighbour } from './floor-plan';

/** What each seat needs in order to take part. */
export interface ArrowKeys {
  tabStop: boolean;
  views: Map<string, View | null>;
  onFocus: (name: string) => void;
}

/** In a browser these seats are one stop for Tab, and the arrow keys move among them. */
export function useArrowKeys(seats: Seat[]) {
  const [views] = useState(() => new Map<string, View | null>());
  const [focused, onFocus] = useState<string>();
  const current = seats.find(({ name }) => name === focused) ?? seats[0];

  const groupProps = Platform.OS === 'web' && {
    onKeyDown(event: { nativeEvent: { key: string }; preventDefault: () => void }) {
      const next = current && neighbour(seats, current, event.nativeEvent.key);
      if (!next) return;
      event.preventDefault();
      views.get(next.name)?.focus();
    },
  };
  const seatProps = (seat: Seat): ArrowKeys => ({ tabStop: !groupProps || seat === current, views, onFocus });
  return { groupProps, seatProps };
}

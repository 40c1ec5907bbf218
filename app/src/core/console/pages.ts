import type { Me } from '@faaji/contract/api/identity';
import type { StoreKind } from '@faaji/contract/api/stores';
import { router } from 'expo-router';
import { type ComponentType, createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Glyph } from '../../ui/icon';

/** One page of a console, at `/console/<store id or "admin">/<slug>`. It keeps what is open in the query. */
export interface ConsolePage {
  slug: string;
  label: string;
  icon: Glyph;
  /** The admin's console, every store's, or those of some kinds of store. */
  place: 'admin' | 'store' | StoreKind[];
  ownerOnly?: boolean;
  Page: ComponentType;
  /** How much is waiting there, shown beside the label. */
  Count?: ComponentType;
  /** Calls for attention from whichever page is open, even in a hidden tab. */
  Alarm?: ComponentType;
}

export type Workplace = Me['stores'][number];

export const OpenConsole = createContext<{ store?: Workplace; pages: ConsolePage[]; slug: string }>({
  pages: [],
  slug: '',
});

export function useWorkplace(): Workplace {
  const { store } = use(OpenConsole);
  if (!store) throw new Error('useWorkplace is for the pages of a store’s console');
  return store;
}

export const goToPage = (place: string, slug: string, query?: { search?: string; open?: string }): void =>
  router.replace({ pathname: '/console/[place]/[slug]', params: { place, slug, ...query } });

/** Whether there is room for the sidebar and for tables. */
export const useIsWide = (): boolean => useWindowDimensions().width >= 900;

import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Column, Divider } from './layout';
import { type Loadable, Loaded } from './states';
import { useColours } from './theme';
import { radius } from './tokens';

interface Props<Item> {
  /** From `usePages`. */
  query: Loadable<Item[]> & {
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    isFetchNextPageError: boolean;
    fetchNextPage: (options: { cancelRefetch: boolean }) => unknown;
  };
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  empty: ReactNode;
  /** Joins the rows into one card, as `ItemCard` does. */
  joined?: boolean;
  columns?: number;
}

/** A virtualised list that loads more as it scrolls. It goes in a `Screen` with `scroll={false}`. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  header,
  empty,
  joined,
  columns = 1,
}: Props<Item>) {
  const lastIndex = (query.data?.length ?? 0) - 1;
  const loadMore = () => void query.fetchNextPage({ cancelRefetch: false });
  const nextPage = {
    data: undefined,
    error: query.isFetchingNextPage ? null : query.error,
    isPaused: query.isPaused,
    refetch: loadMore,
  };
  const awaitsPage =
    query.hasNextPage && (query.isFetchingNextPage || query.isFetchNextPageError || query.isPaused);
  return (
    <FlatList
      data={query.data}
      renderItem={({ item, index }) =>
        joined ? (
          <JoinedRow first={index === 0} last={index === lastIndex}>
            {renderItem(item)}
          </JoinedRow>
        ) : (
          <Column style={{ paddingBottom: 12 }}>{renderItem(item)}</Column>
        )
      }
      numColumns={columns}
      columnWrapperStyle={columns > 1 ? { gap: 12 } : undefined}
      contentContainerStyle={{ padding: 16, paddingTop: 4 }}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        header ? (
          <Column gap={12} style={{ paddingBottom: 12 }}>
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
      ListFooterComponent={
        awaitsPage ? (
          <Loaded query={nextPage} skeleton={[56]}>
            {() => null}
          </Loaded>
        ) : null
      }
      onEndReached={query.hasNextPage ? loadMore : null}
      onRefresh={() => void query.refetch()}
      refreshing={false}
    />
  );
}

function JoinedRow({ first, last, children }: { first: boolean; last: boolean; children: ReactNode }) {
  const { surface, line } = useColours();
  return (
    <Column
      style={[
        {
          paddingHorizontal: 16,
          backgroundColor: surface,
          borderColor: line,
          borderLeftWidth: 1,
          borderRightWidth: 1,
        },
        first && { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
        last && {
          borderBottomWidth: 1,
          borderBottomLeftRadius: radius.card,
          borderBottomRightRadius: radius.card,
        },
      ]}
    >
      {!first && <Divider />}
      {children}
    </Column>
  );
}

import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Card, Column, Row } from '../../ui/layout';
import { type Loadable, Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { useColours } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useIsWide } from './pages';
import { useLeave } from './unsaved';

export interface TableColumn<Item> {
  title: string;
  cell: (item: Item) => ReactNode;
  /** Its share of the width; 1 by default. */
  share?: number;
  /** For amounts and counts. */
  right?: boolean;
}

interface Props<Item> {
  /** From `usePages`, or any other query of a list. */
  query: Loadable<Item[]> & {
    hasNextPage?: boolean;
    isFetchingNextPage?: boolean;
    fetchNextPage?: () => unknown;
  };
  columns: TableColumn<Item>[];
  empty: ReactNode;
  /** Makes each row a button, so its cells must hold none. */
  onOpen?: (item: Item) => void;
  openId?: string;
}

/** Columns on a desktop. On a phone each row stacks its cells, each beside its column's title. */
export function Table<Item extends { id: string }>({ query, columns, empty, onOpen, openId }: Props<Item>) {
  const { canvas, line, linkSoft } = useColours();
  const wide = useIsWide();
  const leave = useLeave();

  function row(item: Item, index: number) {
    const style = [
      { borderTopWidth: wide || index > 0 ? 1 : 0, borderColor: line },
      item.id === openId && { backgroundColor: linkSoft },
    ];
    const cells = <Cells columns={columns} contentOf={(column) => column.cell(item)} />;
    if (!onOpen)
      return (
        <Column key={item.id} style={style}>
          {cells}
        </Column>
      );
    return (
      <Touchable key={item.id} style={style} onPress={() => item.id !== openId && leave(() => onOpen(item))}>
        {cells}
      </Touchable>
    );
  }

  return (
    <Loaded query={query}>
      {(items) => (
        <Card gap={0} padding={0} style={{ overflow: 'hidden' }}>
          {wide && items.length > 0 && (
            <Column style={{ backgroundColor: canvas }}>
              <Cells columns={columns} contentOf={titleOf} />
            </Column>
          )}
          {items.length > 0 ? items.map(row) : empty}
          {query.hasNextPage && (
            <Button
              variant="link"
              label="Show more"
              busy={query.isFetchingNextPage}
              onPress={() => query.fetchNextPage?.()}
            />
          )}
        </Card>
      )}
    </Loaded>
  );
}

const titleOf = ({ title }: { title: string }) => (
  <Text variant="small" colour="muted">
    {title}
  </Text>
);

function Cells<Item>({
  columns,
  contentOf,
}: {
  columns: TableColumn<Item>[];
  contentOf: (column: TableColumn<Item>) => ReactNode;
}) {
  const wide = useIsWide();
  const Line = wide ? Row : Column;
  return (
    <Line gap={wide ? 16 : 4} style={{ paddingHorizontal: 16, paddingVertical: 12 }}>
      {columns.map((column, index) => {
        const content = contentOf(column);
        const stacked = !wide && index > 0;
        const right = stacked || column.right;
        const cell = (
          <Column
            key={column.title}
            align={right ? 'flex-end' : 'flex-start'}
            style={(wide || stacked) && { flex: column.share ?? 1 }}
          >
            {typeof content === 'string' ? (
              <Text variant="small" strong={index === 0} align={right ? 'right' : undefined}>
                {content}
              </Text>
            ) : (
              content
            )}
          </Column>
        );
        return stacked ? (
          <Row key={column.title}>
            {titleOf(column)}
            {cell}
          </Row>
        ) : (
          cell
        );
      })}
    </Line>
  );
}

/** A cell with a quieter second line. */
export const TwoLines = ({ title, detail }: { title: string; detail: string }) => (
  <>
    <Text variant="small" strong>
      {title}
    </Text>
    <Text variant="caption" colour="muted">
      {detail}
    </Text>
  </>
);

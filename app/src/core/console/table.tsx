import type { PropsWithChildren, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Button } from '../../ui/button';
import { Card, Column, Row } from '../../ui/layout';
import { type Loadable, Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { useColours } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useOpenRow } from './open-row';
import { useIsWide } from './pages';
import { useLeave } from './unsaved';

export interface TableColumn<Item> {
  title: string;
  cell: (item: Item) => ReactNode;
  /** Its share of the width; 1 by default. */
  share?: number;
  /** For amounts and counts. */
  right?: boolean;
  /** Its cells mean nothing without its title, so a phone shows that too. */
  titled?: boolean;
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
  /** Makes each row a button that opens it, so its cells must hold none. */
  opens?: boolean;
}

/** Columns on a desktop. On a phone each row folds into a few lines. */
export function Table<Item extends { id: string }>({ query, columns, empty, opens }: Props<Item>) {
  const { openId, onOpen } = useOpenRow();
  const { canvas, line, linkSoft } = useColours();
  const wide = useIsWide();
  const leave = useLeave();

  function row(item: Item, index: number) {
    const style = [
      { borderTopWidth: wide || index > 0 ? 1 : 0, borderColor: line },
      item.id === openId && { backgroundColor: linkSoft },
    ];
    const cells = wide ? (
      <Across columns={columns} contentOf={(column) => column.cell(item)} />
    ) : (
      <Folded columns={columns} item={item} />
    );
    if (!opens)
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
              <Across columns={columns} contentOf={titleOf} />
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

const PADDING = { paddingHorizontal: 16, paddingVertical: 12 };
const LEADING = { flexGrow: 1, flexShrink: 1, flexBasis: '50%' } as const;
const TRAILING = { maxWidth: '100%' } as const;

interface CellProps {
  strong?: boolean;
  right?: boolean;
  style: ViewStyle;
}

const Cell = ({ strong, right, style, children }: PropsWithChildren<CellProps>) => (
  <Column align={right ? 'flex-end' : 'flex-start'} style={style}>
    {typeof children === 'string' ? (
      <Text variant="small" strong={strong} align={right ? 'right' : undefined}>
        {children}
      </Text>
    ) : (
      children
    )}
  </Column>
);

function Across<Item>({
  columns,
  contentOf,
}: {
  columns: TableColumn<Item>[];
  contentOf: (column: TableColumn<Item>) => ReactNode;
}) {
  return (
    <Row gap={16} style={PADDING}>
      {columns.map((column, index) => (
        <Cell
          key={column.title}
          strong={index === 0}
          right={column.right}
          style={{ flex: column.share ?? 1 }}
        >
          {contentOf(column)}
        </Cell>
      ))}
    </Row>
  );
}

/** The first and last cells head the row, and the others follow. */
function Folded<Item>({ columns, item }: { columns: TableColumn<Item>[]; item: Item }) {
  const [first, ...others] = columns.filter(({ titled }) => !titled);
  const last = others.pop();
  return (
    <Column gap={8} style={PADDING}>
      <Row wrap justify="space-between">
        <Cell strong style={LEADING}>
          {first?.cell(item)}
        </Cell>
        {last && (
          <Cell strong right style={TRAILING}>
            {last.cell(item)}
          </Cell>
        )}
      </Row>
      {others.length > 0 && (
        <Row wrap>
          {others.map(({ title, cell }, index) => (
            <Cell key={title} style={index === 0 ? LEADING : TRAILING}>
              {cell(item)}
            </Cell>
          ))}
        </Row>
      )}
      {columns
        .filter(({ titled }) => titled)
        .map((column) => (
          <Row key={column.title}>
            {titleOf(column)}
            <Cell right style={{ flex: 1 }}>
              {column.cell(item)}
            </Cell>
          </Row>
        ))}
    </Column>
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

/** `TwoLines` beside a picture. */
export const Pictured = ({ children, ...lines }: PropsWithChildren<{ title: string; detail: string }>) => (
  <Row gap={12} style={{ alignSelf: 'stretch' }}>
    {children}
    <Column grow>
      <TwoLines {...lines} />
    </Column>
  </Row>
);

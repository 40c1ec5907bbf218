import { Children, Fragment, type PropsWithChildren, type ReactNode, isValidElement } from 'react';
import { Card, Column, Divider, Row, Words } from './layout';
import { Heading, Text } from './text';
import type { Colour } from './tokens';
import { Touchable } from './touchable';

interface ItemProps {
  title: string;
  /** Otherwise a long title ends in an ellipsis. */
  wholeTitle?: boolean;
  subtitle?: string;
  before?: ReactNode;
  after?: ReactNode;
  onPress?: () => void;
}

export function Item({ title, wholeTitle, subtitle, before, after, onPress }: ItemProps) {
  const content = (
    <Row wrap gap={12} justify="flex-end" style={{ paddingVertical: 12 }}>
      {before}
      <Words>
        <Text strong numberOfLines={wholeTitle ? undefined : 2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" colour="muted">
            {subtitle}
          </Text>
        ) : null}
      </Words>
      {after}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

/** A few items on one card, with lines between. For more than a screenful, use `PagedList`. */
export const ItemCard = ({ children }: PropsWithChildren) => (
  <Card gap={0} style={{ paddingVertical: 0 }}>
    {Children.toArray(children).map((child, index) => (
      <Fragment key={isValidElement(child) ? child.key : index}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ))}
  </Card>
);

/** A label and its value, as on a receipt. */
export const Fact = ({ label, value, colour }: { label: string; value: string; colour?: Colour }) => (
  <Row wrap gap={16} align="flex-start" style={{ rowGap: 0 }}>
    <Text variant="small" colour="muted" style={{ maxWidth: '50%' }}>
      {label}
    </Text>
    <Words>
      <Text variant="small" strong colour={colour} align="right" selectable>
        {value}
      </Text>
    </Words>
  </Row>
);

export const Section = ({
  title,
  action,
  children,
}: PropsWithChildren<{ title: string; action?: ReactNode }>) => (
  <Column gap={action ? 0 : 8}>
    <Row>
      <Heading grow>{title}</Heading>
      {action}
    </Row>
    {children}
  </Column>
);

import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { IconButton } from '../../ui/button';
import { Card, Column, Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Heading } from '../../ui/text';
import { useLeaveGuard } from './unsaved';

const WIDTH = 400;
const NARROWEST_WINDOW = 1200;

interface Props {
  title: string;
  onClose: () => void;
  /** Stays in view on a desktop while the rest scrolls. */
  footer?: ReactNode;
  /** For one that opens from another panel, which has the place beside the page. */
  over?: boolean;
}

/** Stands beside the page on a desktop, and rises over it where there is no room. */
export function Panel({ title, onClose, footer, over, children }: PropsWithChildren<Props>) {
  const { leave, guarded } = useLeaveGuard();
  const close = () => leave(onClose);
  if (useWindowDimensions().width < NARROWEST_WINDOW || over)
    return (
      <Sheet title={title} onClose={close}>
        {guarded(
          <>
            {children}
            {footer}
          </>,
        )}
      </Sheet>
    );
  return guarded(
    <Card
      role="dialog"
      aria-label={title}
      gap={0}
      padding={0}
      style={{ width: WIDTH, margin: 24, marginLeft: 0 }}
    >
      <Row padding={16} style={{ paddingBottom: 4 }}>
        <Heading grow>{title}</Heading>
        <IconButton icon={X} label="Close" onPress={close} />
      </Row>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: 16, padding: 16, paddingTop: 4 }}
      >
        {children}
      </ScrollView>
      {footer ? (
        <Column gap={8} padding={16}>
          {footer}
        </Column>
      ) : null}
    </Card>,
  );
}

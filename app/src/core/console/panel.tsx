import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { IconButton } from '../../ui/button';
import { Card, Column, Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Heading } from '../../ui/text';
import { useLeaveGuard } from './unsaved';

const BESIDE_PAGE = { width: 400, margin: 24, marginLeft: 0 };
const OVER_PAGE = {
  position: 'absolute',
  top: 0,
  right: 0,
  bottom: 0,
  width: BESIDE_PAGE.width,
  maxWidth: '100%',
  boxShadow: '0 0 24px #0006',
} as const;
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
  const roomy = useWindowDimensions().width >= NARROWEST_WINDOW;
  // Decided once: moving between a sheet and a card, as a tablet turns, would start its contents afresh.
  const [isCard] = useState(roomy && !over);
  if (!isCard)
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
    <Card role="dialog" aria-label={title} gap={0} padding={0} style={roomy ? BESIDE_PAGE : OVER_PAGE}>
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

import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { IconButton } from '../../ui/button';
import { Card, Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Heading } from '../../ui/text';

const WIDTH = 400;
const NARROWEST_WINDOW = 1200;

/** Stands beside the page on a desktop, and rises over it where there is no room. */
export function Panel({
  title,
  onClose,
  children,
}: PropsWithChildren<{ title: string; onClose: () => void }>) {
  if (useWindowDimensions().width < NARROWEST_WINDOW)
    return (
      <Sheet title={title} onClose={onClose}>
        {children}
      </Sheet>
    );
  return (
    <Card
      role="dialog"
      aria-label={title}
      gap={0}
      padding={0}
      style={{ width: WIDTH, margin: 24, marginLeft: 0 }}
    >
      <Row padding={16} style={{ paddingBottom: 4 }}>
        <Heading grow>{title}</Heading>
        <IconButton icon={X} label="Close" onPress={onClose} />
      </Row>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: 16, padding: 16, paddingTop: 4 }}
      >
        {children}
      </ScrollView>
    </Card>
  );
}

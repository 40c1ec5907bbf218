import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from './button';
import { Failure } from './callout';
import { Column, Row } from './layout';
import { CENTRED_COLUMN } from './screen';
import { Heading, Text } from './text';
import { useColours } from './theme';
import { SheetToasts } from './toast';
import { radius, size } from './tokens';

const IN_THE_MIDDLE = { marginVertical: 'auto', maxHeight: '95%', borderRadius: radius.sheet } as const;

interface Props {
  title: string;
  onClose: () => void;
  /** False when the content is a list: the sheet then takes the full height. */
  scroll?: boolean;
}

/** Rises over the screen for as long as it is rendered, and that screen is in front. */
export function Sheet({ title, onClose, scroll = true, children }: PropsWithChildren<Props>) {
  const { canvas, scrim, line } = useColours();
  const { top, bottom } = useSafeAreaInsets();
  const onDesktop = useWindowDimensions().width >= 2 * size.column;
  return (
    <Modal
      visible={useIsFocused()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, justifyContent: 'flex-end', paddingTop: top + 24, backgroundColor: scrim }}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Column
          grow={!scroll}
          style={[
            CENTRED_COLUMN,
            {
              flexShrink: 1,
              paddingBottom: bottom,
              borderTopLeftRadius: radius.sheet,
              borderTopRightRadius: radius.sheet,
              boxShadow: `0 0 0 1px ${line}`,
              backgroundColor: canvas,
            },
            onDesktop && IN_THE_MIDDLE,
          ]}
        >
          <Row padding={16} style={{ paddingBottom: 8 }}>
            <Heading variant="heading" grow>
              {title}
            </Heading>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </Row>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ gap: 16, padding: 16, paddingTop: 4 }}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </Column>
        <SheetToasts />
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmProps extends Props {
  detail: string;
  confirmLabel: string;
  onConfirm: () => unknown;
  /** The mutation that `onConfirm` starts. */
  progress?: { isPending: boolean; error: Error | null };
}

/** Asks before something that cannot be undone. */
export const ConfirmSheet = ({ detail, confirmLabel, onConfirm, progress, ...sheet }: ConfirmProps) => (
  <Sheet {...sheet}>
    <Text colour="muted">{detail}</Text>
    <Failure error={progress?.error} />
    <Column gap={8}>
      <Button variant="danger" label={confirmLabel} busy={progress?.isPending} onPress={onConfirm} />
      <Button label="Not now" onPress={sheet.onClose} />
    </Column>
  </Sheet>
);

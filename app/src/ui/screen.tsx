import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { Dimensions, KeyboardAvoidingView, ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../device/back-button';
import { IconButton } from './button';
import { Deferred } from './deferred';
import { Column, Row } from './layout';
import { OfflineBanner } from './offline-banner';
import { FixedText, Heading, Text } from './text';
import { useColours } from './theme';
import { size } from './tokens';

export const CENTRED_COLUMN = { width: '100%', maxWidth: size.column, alignSelf: 'center' } as const;

export const useColumnWidth = (): number => Math.min(useWindowDimensions().width, size.column);

/** A screen that was opened by a link has nothing behind it. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

/** Below this height, at normal text size, a fixed keypad would leave too little of the content in view. */
const ROOM_FOR_KEYPAD = 540;

function hasRoomForKeypad(): boolean {
  const { height, fontScale } = Dimensions.get('window');
  return height / fontScale >= ROOM_FOR_KEYPAD;
}

interface Props {
  /** Without a title there is no header, and the screen draws its own. */
  title?: string;
  subtitle?: ReactNode;
  /** One of the bottom tabs: a large title, and no way back. */
  tab?: boolean;
  /** Shows a close button in place of the back button. Android's own back button does the same. */
  onClose?: () => void;
  action?: ReactNode;
  /** Stays in view under the content and above the keyboard. */
  footer?: ReactNode;
  /** Stays above the footer where there is room, and otherwise scrolls with the content. */
  keypad?: ReactNode;
  /** False when the content scrolls and pads itself, as a list does. */
  scroll?: boolean;
  /** What still works here when offline; false if the screen draws a banner of its own. */
  offlineNote?: string | false;
}

export function Screen({
  footer,
  keypad,
  scroll = true,
  offlineNote,
  children,
  ...header
}: PropsWithChildren<Props>) {
  const { canvas, line } = useColours();
  const { top, bottom } = useSafeAreaInsets();
  // Decided once: moving the keypad when a keyboard shrinks the window would close the sheet that it opened.
  const [fixKeypad] = useState(hasRoomForKeypad);
  useBackButton(header.onClose);
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: canvas }}>
      <Column
        role="main"
        grow
        style={[CENTRED_COLUMN, { paddingTop: top + 12, paddingBottom: header.tab ? 0 : bottom }]}
      >
        {header.title ? (
          <FixedText>
            <Header {...header} />
          </FixedText>
        ) : null}
        {offlineNote !== false && <OfflineBanner note={offlineNote} />}
        {/* With no header, the first frame would be blank. */}
        <Deferred unless={!header.title}>
          {scroll ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ flexGrow: 1, gap: 16, padding: 16, paddingTop: 4 }}
            >
              {children}
              {!fixKeypad && keypad}
            </ScrollView>
          ) : (
            <Column grow>{children}</Column>
          )}
          {footer ? (
            <Column gap={8} padding={16} style={{ paddingTop: 8, borderTopWidth: 1, borderColor: line }}>
              {fixKeypad && keypad}
              {footer}
            </Column>
          ) : null}
        </Deferred>
      </Column>
    </KeyboardAvoidingView>
  );
}

function Header({ title, subtitle, tab, onClose, action }: Props) {
  const align = tab ? undefined : 'center';
  const leave = onClose
    ? { icon: X, label: 'Close', onPress: onClose }
    : { icon: ChevronLeft, label: 'Back', onPress: goBack };
  return (
    <Row style={{ paddingHorizontal: 16, paddingBottom: 8 }}>
      {!tab && <IconButton {...leave} />}
      <Column grow>
        <Heading level={1} variant={tab ? 'title' : 'subheading'} align={align} numberOfLines={2}>
          {title}
        </Heading>
        {subtitle ? (
          <Text variant="caption" colour="muted" align={align}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Row justify="flex-end" style={{ minWidth: size.touch, minHeight: size.touch }}>
        {action}
      </Row>
    </Row>
  );
}

import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from '../../ui/layout';
import { OfflineBanner } from '../../ui/offline-banner';
import { Heading, Text } from '../../ui/text';
import { useColours } from '../../ui/theme';
import { BottomToasts } from '../../ui/toast';
import { Sidebar, TopBar } from './navigation';
import { useIsWide } from './pages';

interface Props {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** A `Panel` with a form or a row's details. */
  panel?: ReactNode;
}

/** The frame of a console page: the desktop's whole width, or one column on a phone. */
export function ConsoleScreen({ title, subtitle, actions, panel, children }: PropsWithChildren<Props>) {
  const wide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, flexDirection: wide ? 'row' : 'column', backgroundColor: useColours().canvas }}
    >
      {wide ? <Sidebar /> : <TopBar />}
      <Column role="main" grow style={{ paddingTop: 8 }}>
        <OfflineBanner note="Nothing new arrives, or can be saved, until you reconnect." />
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            gap: 16,
            padding: wide ? 24 : 16,
            paddingTop: 12,
            paddingBottom: bottom + 24,
          }}
        >
          <Row wrap gap={12} justify="space-between">
            <Column style={{ flexShrink: 1 }}>
              <Heading level={1}>{title}</Heading>
              {subtitle ? (
                <Text variant="small" colour="muted">
                  {subtitle}
                </Text>
              ) : null}
            </Column>
            {actions ? (
              <Row wrap style={{ flexShrink: 1 }}>
                {actions}
              </Row>
            ) : null}
          </Row>
          {children}
        </ScrollView>
        {useIsFocused() && <BottomToasts />}
      </Column>
      {panel}
    </KeyboardAvoidingView>
  );
}

import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useEffect, useId } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { type Glyph, Icon } from './icon';
import { Column, Row } from './layout';
import { CENTRED_COLUMN } from './screen';
import { Text } from './text';
import { useColours } from './theme';
import { radius } from './tokens';
import { Touchable } from './touchable';

const SHOWN_MS = 6000;

interface Toast {
  title: string;
  detail?: string;
  icon?: Glyph;
  onPress?: () => void;
}

/** `slots` are those that sheets and screens have of their own, the front one last. */
const useToast = create<{ toast?: Toast; slots: string[] }>(() => ({ slots: [] }));
const hide = () => useToast.setState({ toast: undefined });

export const showToast = (toast: Toast): void => useToast.setState({ toast });

export function ToastHost() {
  const { toast, slots } = useToast();
  useEffect(() => {
    const timer = toast && setTimeout(hide, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  useEffect(() => hide, []);
  return <Slot toast={slots.length === 0 ? toast : undefined} />;
}

/** Nothing outside a sheet can draw over it, so the one in front shows the toast itself. */
export const SheetToasts = () => <OwnSlot />;

/** For a screen whose buttons are at its top. */
export const BottomToasts = () => <OwnSlot atBottom />;

function OwnSlot({ atBottom }: { atBottom?: boolean }) {
  const id = useId();
  const { toast, slots } = useToast();
  useEffect(() => {
    useToast.setState((state) => ({ slots: [...state.slots, id] }));
    return () => useToast.setState((state) => ({ slots: state.slots.filter((other) => other !== id) }));
  }, [id]);
  return <Slot atBottom={atBottom} toast={slots.at(-1) === id ? toast : undefined} />;
}

function Slot({ toast, atBottom }: { toast?: Toast; atBottom?: boolean }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    // One that leads nowhere lets taps through to what is under it.
    <Column
      role="status"
      aria-live="polite"
      style={[
        CENTRED_COLUMN,
        atBottom ? { bottom } : { top },
        { position: 'absolute', pointerEvents: toast?.onPress ? 'auto' : 'none' },
      ]}
    >
      {toast && <Banner {...toast} />}
    </Column>
  );
}

function Banner({ title, detail, icon = Check, onPress }: Toast) {
  const { ink } = useColours();
  const message = (
    <Row gap={12} padding={12} style={{ flexShrink: 1, flexGrow: 1 }}>
      <Icon glyph={icon} colour="canvas" />
      <Column grow>
        <Text variant="small" strong colour="canvas">
          {title}
        </Text>
        {detail ? (
          <Text variant="small" colour="canvas">
            {detail}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
  const open = () => {
    hide();
    onPress?.();
  };
  return (
    <Row gap={0} style={{ margin: 8, borderRadius: radius.card, backgroundColor: ink }}>
      {onPress ? (
        <>
          <Touchable style={{ flex: 1 }} onPress={open}>
            {message}
          </Touchable>
          <Touchable aria-label="Dismiss" style={{ alignItems: 'center' }} onPress={hide}>
            <Icon glyph={X} colour="canvas" />
          </Touchable>
        </>
      ) : (
        message
      )}
    </Row>
  );
}

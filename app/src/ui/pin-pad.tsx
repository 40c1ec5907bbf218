import { PIN_LENGTH } from '@faaji/contract/pin';
import Delete from 'lucide-react-native/icons/delete';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useHardwareKeys } from '../device/keyboard';
import { Icon } from './icon';
import { Column, Row, useIsShort } from './layout';
import { Text } from './text';
import { useColours } from './theme';
import { radius, size } from './tokens';
import { Touchable } from './touchable';

const ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const KEY = { flex: 1, alignItems: 'center', borderRadius: radius.control } as const;
const ROOMY = { gap: 8, minHeight: 50, flexDirection: 'column' } as const;
const TIGHT = { gap: 4, minHeight: size.touch, flexDirection: 'row' } as const;
const DOT = { width: 14, height: 14, borderRadius: radius.round, borderWidth: 1.5 };

interface Props {
  value: string;
  onChange: (pin: string) => void;
  prompt?: string;
  /** Fills the empty corner, beside the 0. */
  corner?: ReactNode;
}

/** The app's own keypad: a PIN never passes through a keyboard that might learn it. */
export function PinPad({ value, onChange, prompt = `Enter your ${PIN_LENGTH}-digit PIN`, corner }: Props) {
  const colours = useColours();
  const { gap, minHeight, flexDirection } = useIsShort() ? TIGHT : ROOMY;

  function press(key: string) {
    if (key === 'Backspace') onChange(value.slice(0, -1));
    else if (/^\d$/.test(key) && value.length < PIN_LENGTH) onChange(value + key);
  }
  useHardwareKeys(press);

  const digitKey = (digit: string) => (
    <Touchable
      key={digit}
      onPress={() => press(digit)}
      style={[KEY, { minHeight, backgroundColor: colours.sunken }]}
    >
      <Text variant="heading">{digit}</Text>
    </Touchable>
  );

  return (
    <Column gap={gap} role="group" aria-label="PIN pad">
      <Row justify="space-between" style={{ flexDirection, paddingHorizontal: 4, minHeight: 28 }}>
        <Row style={{ flexShrink: 1 }}>
          <Icon glyph={Lock} size={16} />
          <Text variant="small" strong style={{ flexShrink: 1 }}>
            {prompt}
          </Text>
        </Row>
        <Dots filled={value.length} />
      </Row>
      {ROWS.map((digits) => (
        <Row key={digits[0]} gap={gap}>
          {digits.map(digitKey)}
        </Row>
      ))}
      <Row gap={gap}>
        <Column grow>{corner}</Column>
        {digitKey('0')}
        <Touchable
          aria-label="Delete last digit"
          onPress={() => press('Backspace')}
          style={[KEY, { minHeight }]}
        >
          <Icon glyph={Delete} size={24} />
        </Touchable>
      </Row>
    </Column>
  );
}

function Dots({ filled }: { filled: number }) {
  const colours = useColours();
  return (
    <Row
      accessible
      role="status"
      aria-live="polite"
      aria-label={`${filled} of ${PIN_LENGTH} digits entered`}
      gap={16}
      padding={4}
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <Column
          key={index}
          style={[
            DOT,
            index < filled
              ? { borderColor: colours.link, backgroundColor: colours.link }
              : { borderColor: colours.edge },
          ]}
        />
      ))}
    </Row>
  );
}

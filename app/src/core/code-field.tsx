import { CODE_LENGTH } from '@faaji/contract/pin';
import { formatCountdown, SECOND_MS } from '@faaji/contract/time';
import { Platform } from 'react-native';
import { useNow } from '../api/clock';
import { Button } from '../ui/button';
import { Field } from '../ui/field';
import { Text } from '../ui/text';
import { type } from '../ui/tokens';

/** Takes a one-time code: typed, filled in by the phone, or pasted with the rest of its SMS. */
export const CodeField = ({
  value,
  error,
  onChange,
}: {
  value: string;
  error?: string;
  onChange: (code: string) => void;
}) => (
  <Field
    label={`${CODE_LENGTH}-digit code`}
    value={value}
    error={error}
    onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
    inputMode="numeric"
    autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
    autoFocus
    style={[type.title, { letterSpacing: 12, textAlign: 'center' }]}
  />
);

export function ResendCode({
  resendAt,
  busy,
  onPress,
}: {
  /** Missing until a code has gone. */
  resendAt?: string;
  busy: boolean;
  onPress: () => void;
}) {
  const leftMs = new Date(resendAt ?? 0).getTime() - useNow(SECOND_MS);
  if (leftMs <= 0) return <Button variant="link" label="Send a new code" busy={busy} onPress={onPress} />;
  return (
    <Text variant="small" colour="muted" align="center">
      You can ask for a new code in {formatCountdown(leftMs)}
    </Text>
  );
}

import { formatPhone, parsePhone } from '@faaji/contract/phone';
import { APP_NAME } from '@faaji/contract/words';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useState } from 'react';
import { useFarewell } from '../../core/farewell';
import { Adire } from '../../ui/adire';
import { Button } from '../../ui/button';
import { Callout, Failure } from '../../ui/callout';
import { PhoneField } from '../../ui/fields';
import { IconDisc } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { useColours } from '../../ui/theme';
import { radius } from '../../ui/tokens';

interface Props {
  phone?: string;
  sending: { isPending: boolean; error: Error | null };
  onSubmit: (phone: string, hasCode: boolean) => void;
}

function Farewell() {
  const { words } = useFarewell();
  useEffect(() => () => useFarewell.setState({ words: undefined }), []);
  return words ? <Callout tone="good">{words}</Callout> : null;
}

export function PhoneStep({ phone = '', sending, onSubmit }: Props) {
  const { brand } = useColours();
  // One field does not earn the form library a place in the first download.
  const [field, setField] = useState<{ value: string; error?: string }>({ value: formatPhone(phone) });

  function submit({ hasCode = false } = {}) {
    const { value, error } = parsePhone(field.value);
    if (error === undefined) onSubmit(value, hasCode);
    else setField({ ...field, error });
  }

  return (
    <Screen
      footer={
        <Button variant="main" label="Send me a code" busy={sending.isPending} onPress={() => submit()} />
      }
    >
      <Farewell />
      <Column style={{ borderRadius: radius.sheet, overflow: 'hidden', backgroundColor: brand }}>
        <Adire columns={9} rows={2} cell={52} />
        <Column gap={8} padding={24}>
          <Heading level={1} variant="display" colour="action">
            {APP_NAME}
          </Heading>
          <Text variant="heading" colour="onBrand">
            One wallet for going out and getting by.
          </Text>
        </Column>
      </Column>
      <Heading variant="heading">Sign in or open an account</Heading>
      <PhoneField
        {...field}
        onChangeText={(value) => setField({ value })}
        onSubmitEditing={() => submit()}
        autoComplete="tel"
        hint="Any Nigerian mobile number (+234)."
      />
      <Failure error={sending.error} />
      {/* A phone that is short of memory restarts the app while its owner reads the SMS. */}
      <Button
        compact
        variant="link"
        label="I already have a code"
        onPress={() => submit({ hasCode: true })}
      />
      <Row gap={12}>
        <IconDisc glyph={ShieldCheck} tone="good" />
        <Text variant="small" colour="muted" grow>
          You get what you paid for, or your money comes back. Every receipt shows where it is.
        </Text>
      </Row>
    </Screen>
  );
}

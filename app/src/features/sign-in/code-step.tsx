import { formatPhone } from '@faaji/contract/phone';
import { CODE_LENGTH } from '@faaji/contract/pin';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { CodeField, ResendCode } from '../../core/code-field';
import { signIn } from '../../core/session';
import { Button } from '../../ui/button';
import { Failure } from '../../ui/callout';
import { Screen } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { inSignInWords } from './words';

interface Props {
  phone: string;
  resendAt?: string;
  sending: { isPending: boolean; error: Error | null; mutate: (phone: string) => void };
  onBack: () => void;
}

export function CodeStep({ phone, resendAt, sending, onBack }: Props) {
  const [code, setCode] = useState('');
  const signingIn = useMutation({ mutationFn: (typed: string) => signIn(phone, typed).catch(inSignInWords) });

  function change(typed: string) {
    setCode(typed);
    if (typed.length < CODE_LENGTH) signingIn.reset();
    else if (typed !== code) signingIn.mutate(typed);
  }

  return (
    <Screen
      title="Sign in"
      onClose={onBack}
      footer={
        <Button
          variant="main"
          label="Sign in"
          busy={signingIn.isPending}
          disabledBecause={code.length < CODE_LENGTH && `Type all ${CODE_LENGTH} digits.`}
          onPress={() => signingIn.mutate(code)}
        />
      }
    >
      <Heading variant="title">Check your messages</Heading>
      <Text colour="muted">
        We sent a code by SMS to <Text strong>{formatPhone(phone)}</Text>. Never share it with anyone.
      </Text>
      <CodeField value={code} onChange={change} error={signingIn.error?.message} />
      <Failure error={sending.error} />
      <ResendCode resendAt={resendAt} busy={sending.isPending} onPress={() => sending.mutate(phone)} />
    </Screen>
  );
}

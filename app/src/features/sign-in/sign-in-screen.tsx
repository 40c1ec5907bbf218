import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { send } from '../../api/transport';
import { CodeStep } from './code-step';
import { PhoneStep } from './phone-step';
import { inSignInWords } from './words';

export function SignInScreen() {
  const [sent, setSent] = useState<{ phone: string; resendAt?: string }>();
  const [step, setStep] = useState<'phone' | 'code'>('phone');
  const sending = useMutation({
    mutationFn: (phone: string) => send('POST /auth/codes', { body: { phone } }).catch(inSignInWords),
    onSuccess({ resendAt }, phone) {
      setSent({ phone, resendAt });
      setStep('code');
    },
  });

  function proceed(phone: string, hasCode: boolean) {
    // Coming back with the same number needs no second SMS.
    const resendAt = phone === sent?.phone ? sent.resendAt : undefined;
    if (!hasCode && !resendAt) return sending.mutate(phone);
    sending.reset();
    setSent({ phone, resendAt });
    setStep('code');
  }

  if (sent && step === 'code')
    return <CodeStep {...sent} sending={sending} onBack={() => setStep('phone')} />;
  return <PhoneStep phone={sent?.phone} sending={sending} onSubmit={proceed} />;
}

import { formatPhone } from '@faaji/contract/phone';
import { useMutation } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { send } from '../../api/transport';
import { Failure } from '../../ui/callout';
import { Text } from '../../ui/text';
import { CodeField, ResendCode } from '../code-field';
import { useMe } from '../session';

/** Texts a code to the signed-in person's own number. */
export function useFreshCode() {
  const { phone } = useMe();
  return useMutation({ mutationFn: () => send('POST /auth/codes', { body: { phone } }) });
}

type Props = ComponentProps<typeof CodeField> & { sending: ReturnType<typeof useFreshCode> };

export const FreshCode = ({ sending, ...field }: Props) => (
  <>
    <Text colour="muted">
      We text <Text strong>{formatPhone(useMe().phone)}</Text> a code, to be sure that it is you. Never share
      it with anyone.
    </Text>
    <CodeField {...field} />
    <Failure error={sending.error} />
    <ResendCode resendAt={sending.data?.resendAt} busy={sending.isPending} onPress={() => sending.mutate()} />
  </>
);

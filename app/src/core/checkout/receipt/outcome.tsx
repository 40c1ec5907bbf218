import type { Payment } from '@faaji/contract/api/payments';
import { Amount } from '../../../ui/amount';
import { IconDisc } from '../../../ui/icon';
import { Column } from '../../../ui/layout';
import { Heading, Text } from '../../../ui/text';
import { fellThrough, paidAt, standing } from './words';

const ADVICE: Partial<Record<Payment['status'], string>> = {
  quoted: 'Nothing was charged.',
  pending: 'Don’t pay again. You can wait or leave: we will tell you when it settles.',
  failed: 'This didn’t go through. Nothing was charged.',
};

const REFUNDED = 'This didn’t go through. Your money is back.';

export function Outcome({ payment }: { payment: Payment }) {
  const { status, totalKobo, title } = payment;
  const { label, tone, icon } = standing(payment);
  const advice = ADVICE[status] ?? (fellThrough(payment) ? REFUNDED : paidAt(payment));
  return (
    <Column gap={4} align="center" aria-live="polite">
      <IconDisc glyph={icon} tone={tone} size={48} solid={tone === 'good'} />
      <Heading colour={tone}>{label}</Heading>
      <Amount variant="display" kobo={totalKobo} />
      <Text variant="small" colour="muted" align="center">
        {`${title}\n${advice}`}
      </Text>
    </Column>
  );
}

import { formatNaira } from '@faaji/contract/money';
import { valueOf } from '@faaji/contract/parsed';
import { parseOtherPhone } from '@faaji/contract/phone';
import { parseAmountToSend } from '@faaji/contract/send';
import { useForm } from '@tanstack/react-form';
import { useApi } from '../../api/client';
import { useBalanceHidden } from '../../core/balance';
import { checkOut } from '../../core/checkout/check-out';
import { CheckoutButton } from '../../core/checkout/checkout-button';
import { ContactField } from '../../core/contacts/contact-field';
import { useMe } from '../../core/session';
import { AmountField, NoteField } from '../../ui/fields';
import { bind, checkedBy } from '../../ui/form';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { HeldTransfers } from './held-transfers';
import { RecentRecipients } from './recent-recipients';
import { RecipientCard } from './recipient-card';

const QUICK_NAIRA = [500, 1000, 5000, 10_000];

export function SendScreen() {
  const me = useMe();
  const balanceHidden = useBalanceHidden();
  const wallet = useApi('GET /wallet', {}).data;
  const { leftTodayKobo, recent = [] } = useApi('GET /transfers/summary', {}).data ?? {};

  const parseRecipient = (typed: string) => parseOtherPhone(typed, me.phone);
  const parseAmount = (typed: string) => parseAmountToSend(typed, leftTodayKobo);
  const form = useForm({
    defaultValues: { phone: '', amount: '', note: '' },
    onSubmit({ value: { phone, amount, note } }) {
      checkOut({
        kind: 'send',
        phone: valueOf(parseRecipient(phone)),
        amountKobo: valueOf(parseAmount(amount)),
        note,
      });
    },
  });

  return (
    <Screen
      title="Send money"
      subtitle={wallet && !balanceHidden && `${formatNaira(wallet.balanceKobo)} in your wallet`}
      footer={<CheckoutButton onPress={() => form.handleSubmit()} />}
    >
      <form.Field name="phone" validators={checkedBy(parseRecipient)}>
        {(field) => {
          const phone = parseRecipient(field.state.value).value;
          return (
            <Column gap={12} aria-live="polite">
              {recent.length > 0 && <RecentRecipients people={recent} onPick={field.handleChange} />}
              <ContactField {...bind(field)} />
              {!!phone && (
                <RecipientCard phone={phone} known={recent.find((person) => person.phone === phone)} />
              )}
            </Column>
          );
        }}
      </form.Field>
      <form.Field name="amount" validators={checkedBy(parseAmount)}>
        {(field) => (
          <AmountField
            {...bind(field)}
            quickNaira={QUICK_NAIRA}
            hint={
              leftTodayKobo === undefined ? undefined : `${formatNaira(leftTodayKobo)} left of today’s limit.`
            }
          />
        )}
      </form.Field>
      <form.Field name="note">
        {(field) => <NoteField {...bind(field)} placeholder="What is it for?" />}
      </form.Field>
      <HeldTransfers />
    </Screen>
  );
}

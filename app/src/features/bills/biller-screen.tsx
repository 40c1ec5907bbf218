import type { Biller, SavedAccount } from '@faaji/contract/api/bills';
import { accountWord } from '@faaji/contract/bills';
import { parseNaira, typedNaira } from '@faaji/contract/money';
import { valueOf } from '@faaji/contract/parsed';
import { inFours } from '@faaji/contract/short-codes';
import { useForm } from '@tanstack/react-form';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useApi, usePages } from '../../api/client';
import { useOfflineReason } from '../../api/connection';
import { checkOut } from '../../core/checkout/check-out';
import { CheckoutButton } from '../../core/checkout/checkout-button';
import { Button } from '../../ui/button';
import { AmountField } from '../../ui/fields';
import { bind, checkedBy } from '../../ui/form';
import { LoadingScreen } from '../../ui/loading-screen';
import { Screen } from '../../ui/screen';
import { AccountField } from './account-field';
import { PlanPicker } from './plan-picker';
import { SERVICE_LOOKS } from './services';
import { useAccount } from './use-account';

const QUICK_NAIRA = [1000, 2000, 5000, 10_000, 20_000, 50_000];

export function BillerScreen() {
  const { code, again } = useLocalSearchParams<{ code: string; again?: string }>();
  const { data: saved = [] } = usePages('GET /bill-accounts', {});
  const biller = useApi('GET /billers/:code', { params: { code } });
  if (biller.data)
    return <BillForm biller={biller.data} saved={saved} last={saved.find(({ id }) => id === again)} />;
  return <LoadingScreen title="Bills" query={biller} />;
}

interface Props {
  biller: Biller;
  saved: SavedAccount[];
  /** The form starts as this account was last paid. */
  last?: SavedAccount;
}

function BillForm({ biller, saved, last }: Props) {
  const { code: billerCode, service, plans } = biller;
  const byPlan = service === 'internet';
  const offline = useOfflineReason();
  const account = useAccount(billerCode, saved, inFours(last?.accountNumber ?? ''));
  const [planCode, setPlanCode] = useState<string>();
  const plan = plans.find(({ code }) => code === (planCode ?? last?.planCode));
  const parseAmount = (typed: string) => parseNaira(typed, biller);

  /** The name comes first, whichever field the customer submits from. */
  async function buy(what: { amountKobo?: number; planCode?: string }) {
    if (!account.holder) return account.form.handleSubmit();
    checkOut({ kind: 'bill', billerCode, accountNumber: account.holder.accountNumber, ...what });
  }

  const form = useForm({
    defaultValues: { amount: last?.amountKobo ? typedNaira(last.amountKobo) : '' },
    onSubmit: ({ value }) => buy({ amountKobo: valueOf(parseAmount(value.amount)) }),
  });

  const footer = account.holder ? (
    <CheckoutButton
      disabledBecause={byPlan && !plan && 'Choose a plan first.'}
      onPress={() => (byPlan ? buy({ planCode: plan?.code }) : form.handleSubmit())}
    />
  ) : (
    <Button
      variant="main"
      label={`Check ${accountWord(service).toLowerCase()}`}
      busy={account.isChecking}
      disabledBecause={offline}
      onPress={() => account.form.handleSubmit()}
    />
  );

  return (
    <Screen title={biller.name} subtitle={SERVICE_LOOKS[service].label} footer={footer}>
      <AccountField biller={biller} account={account} />
      {byPlan ? (
        <PlanPicker plans={plans} chosen={plan} onChoose={setPlanCode} />
      ) : (
        <form.Field name="amount" validators={checkedBy(parseAmount)}>
          {(field) => <AmountField {...bind(field)} range={biller} quickNaira={QUICK_NAIRA} />}
        </form.Field>
      )}
    </Screen>
  );
}

import type { Biller, SavedAccount } from '@faaji/contract/api/bills';
import { accountWord } from '@faaji/contract/bills';
import { formatNaira, naira, parseNaira, rangeError, typedNaira } from '@faaji/contract/money';
import { valueOf } from '@faaji/contract/parsed';
import { inFours } from '@faaji/contract/short-codes';
import { useForm } from '@tanstack/react-form';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useApi, usePages } from '../../api/client';
import { useOfflineReason } from '../../api/connection';
import { checkOut } from '../../core/checkout/check-out';
import { Button } from '../../ui/button';
import { AmountField } from '../../ui/fields';
import { bind, checkedBy } from '../../ui/form';
import { Screen } from '../../ui/screen';
import { Loaded } from '../../ui/states';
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
  return (
    <Screen title="Bills">
      <Loaded query={biller}>{() => null}</Loaded>
    </Screen>
  );
}

interface Props {
  biller: Biller;
  saved: SavedAccount[];
  /** The form starts as this account was last paid. */
  last?: SavedAccount;
}

function BillForm({ biller, saved, last }: Props) {
  const { code: billerCode, service, plans, minKobo, maxKobo } = biller;
  const byPlan = service === 'internet';
  const offline = useOfflineReason();
  const account = useAccount(billerCode, saved, inFours(last?.accountNumber ?? ''));
  const [planCode, setPlanCode] = useState(last?.planCode);
  const plan = plans.find(({ code }) => code === planCode);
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

  const next = account.holder
    ? {
        label: 'Continue',
        disabledBecause: offline || (byPlan && !plan && 'Choose a plan first.'),
        onPress: () => (byPlan ? buy({ planCode: plan?.code }) : form.handleSubmit()),
      }
    : {
        label: `Check ${accountWord(service).toLowerCase()}`,
        disabledBecause: offline,
        onPress: () => account.form.handleSubmit(),
      };

  return (
    <Screen
      title={biller.name}
      subtitle={SERVICE_LOOKS[service].label}
      footer={<Button variant="main" busy={account.isChecking} {...next} />}
    >
      <AccountField biller={biller} account={account} />
      {byPlan ? (
        <PlanPicker plans={plans} chosen={plan} onChoose={setPlanCode} />
      ) : (
        <form.Field name="amount" validators={checkedBy(parseAmount)}>
          {(field) => (
            <AmountField
              {...bind(field)}
              hint={`From ${formatNaira(minKobo)} to ${formatNaira(maxKobo)}.`}
              quickNaira={QUICK_NAIRA.filter((amount) => !rangeError(naira(amount), biller))}
            />
          )}
        </form.Field>
      )}
    </Screen>
  );
}

import { valueOf } from '@faaji/contract/parsed';
import { useForm } from '@tanstack/react-form';
import type { PropsWithChildren } from 'react';
import { useOfflineReason } from '../../api/connection';
import { checkOut } from '../../core/checkout/check-out';
import { Button } from '../../ui/button';
import { bind, checkedBy } from '../../ui/form';
import { Screen } from '../../ui/screen';
import { AirtimeAmount, parseAirtime } from './amount';
import { LineFields } from './line-fields';
import type { LineInput } from './use-line';

/** The route owns `line`, so that what it puts under the amount can serve the same number. */
export function AirtimeScreen({ line, children }: PropsWithChildren<{ line: LineInput }>) {
  const offlineReason = useOfflineReason();
  const form = useForm({
    defaultValues: { amount: '' },
    async onSubmit({ value }) {
      const checked = await line.check();
      if (!checked || offlineReason) return;
      checkOut({ kind: 'airtime', ...checked, amountKobo: valueOf(parseAirtime(value.amount)) });
    },
    onSubmitInvalid: () => void line.check(),
  });

  return (
    <Screen
      title="Airtime"
      footer={
        <Button
          variant="main"
          label="Continue"
          disabledBecause={offlineReason}
          onPress={() => form.handleSubmit()}
        />
      }
    >
      <LineFields line={line} />
      <form.Field name="amount" validators={checkedBy(parseAirtime)}>
        {(field) => <AirtimeAmount {...bind(field)} />}
      </form.Field>
      {children}
    </Screen>
  );
}

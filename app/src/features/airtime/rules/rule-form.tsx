import type { AirtimeRule, RuleDraft } from '@faaji/contract/api/airtime';
import { typedNaira } from '@faaji/contract/money';
import { valueOf } from '@faaji/contract/parsed';
import { DAY_MS, fromLagos, lagosDate } from '@faaji/contract/time';
import { useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { serverNow } from '../../../api/clock';
import { useOfflineReason } from '../../../api/connection';
import { Button } from '../../../ui/button';
import { bind, checkedBy } from '../../../ui/form';
import { Screen } from '../../../ui/screen';
import { AirtimeAmount, parseAirtime } from '../amount';
import { LineFields } from '../line-fields';
import { useLine } from '../use-line';
import { MandateSheet } from './mandate-sheet';
import { ScheduleFields } from './schedule-fields';

interface Props {
  title: string;
  saveLabel: string;
  rule?: AirtimeRule;
  onSave: (body: RuleDraft & { pin: string }) => Promise<unknown>;
}

const tomorrowMorning = () => fromLagos(lagosDate(serverNow() + DAY_MS), '08:00').toISOString();

const valuesOf = (rule?: AirtimeRule) => ({
  amount: rule ? typedNaira(rule.amountKobo) : '',
  schedule: { frequency: rule?.frequency ?? 'weekly', startsAt: rule?.startsAt ?? tomorrowMorning() },
});

export function RuleForm({ title, saveLabel, rule, onSave }: Props) {
  const line = useLine(rule?.phone);
  const [draft, setDraft] = useState<RuleDraft>();
  const form = useForm({
    defaultValues: valuesOf(rule),
    async onSubmit({ value: { amount, schedule } }) {
      const checked = await line.check();
      Keyboard.dismiss();
      if (checked) setDraft({ ...checked, ...schedule, amountKobo: valueOf(parseAirtime(amount)) });
    },
    onSubmitInvalid: () => void line.check(),
  });
  const { startsAt } = useStore(form.store, (state) => state.values.schedule);
  // A rule that is under way may keep the start that it had.
  const passed = startsAt !== rule?.startsAt && Date.parse(startsAt) < serverNow();
  const obstacle = useOfflineReason() || (passed && 'That start has passed. Pick a later one.');

  return (
    <Screen
      title={title}
      footer={
        <Button
          variant="main"
          label="Review auto-recharge"
          disabledBecause={obstacle}
          onPress={() => form.handleSubmit()}
        />
      }
    >
      <LineFields line={line} />
      <form.Field name="amount" validators={checkedBy(parseAirtime)}>
        {(field) => <AirtimeAmount {...bind(field)} onSubmitEditing={undefined} />}
      </form.Field>
      <form.Field name="schedule">
        {({ state, handleChange }) => <ScheduleFields value={state.value} onChange={handleChange} />}
      </form.Field>
      {draft && (
        <MandateSheet
          rule={{ ...draft, network: line.network }}
          label={saveLabel}
          onApprove={(pin) => onSave({ ...draft, pin })}
          onClose={() => setDraft(undefined)}
        />
      )}
    </Screen>
  );
}

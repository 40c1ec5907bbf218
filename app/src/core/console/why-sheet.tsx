import { LIMITS } from '@faaji/contract/limits';
import { useForm } from '@tanstack/react-form';
import type { PropsWithChildren } from 'react';
import { useOfflineReason } from '../../api/connection';
import { Button } from '../../ui/button';
import { Failure } from '../../ui/callout';
import { Field } from '../../ui/field';
import { bind, required } from '../../ui/form';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

interface Props {
  title: string;
  detail: string;
  /** Who will read the reason. */
  hint: string;
  confirmLabel: string;
  onConfirm: (reason: string) => void;
  onClose: () => void;
  /** The mutation that `onConfirm` starts. */
  progress: { isPending: boolean; error: Error | null };
}

/** Asks why, before something that others will want explained. */
export function WhySheet({
  detail,
  hint,
  confirmLabel,
  onConfirm,
  progress,
  children,
  ...sheet
}: PropsWithChildren<Props>) {
  const offline = useOfflineReason();
  const form = useForm({ defaultValues: { reason: '' }, onSubmit: ({ value }) => onConfirm(value.reason) });
  return (
    <Sheet {...sheet}>
      <Text colour="muted">{detail}</Text>
      {children}
      <form.Field name="reason" validators={required('Give a reason.')}>
        {(field) => <Field label="Reason" hint={hint} maxLength={LIMITS.noteLength} {...bind(field)} />}
      </form.Field>
      <Failure error={progress.error} />
      <Column gap={8}>
        <Button
          variant="danger"
          label={confirmLabel}
          busy={progress.isPending}
          disabledBecause={offline}
          onPress={() => form.handleSubmit()}
        />
        <Button label="Not now" onPress={sheet.onClose} />
      </Column>
    </Sheet>
  );
}

import { useForm } from '@tanstack/react-form';
import type { PropsWithChildren } from 'react';
import { Button } from '../../ui/button';
import { Choice } from '../../ui/choice';
import { bind } from '../../ui/form';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Panel } from './panel';
import { ReasonField, reasonGiven } from './reason-field';
import { type Progress, SaveButton } from './save-button';

interface Props {
  title: string;
  detail: string;
  /** Who will read the reason, if it is not for the audit log. */
  hint?: string;
  usualReasons?: string[];
  confirmLabel: string;
  onConfirm: (reason: string) => void;
  onClose: () => void;
  /** The mutation that `onConfirm` starts. */
  progress: Progress;
}

/** Asks why, before something that others will want explained. */
export function WhySheet({
  detail,
  hint,
  usualReasons,
  confirmLabel,
  onConfirm,
  progress,
  children,
  ...sheet
}: PropsWithChildren<Props>) {
  const form = useForm({ defaultValues: { reason: '' }, onSubmit: ({ value }) => onConfirm(value.reason) });
  return (
    <Panel over {...sheet}>
      <Text colour="muted">{detail}</Text>
      {children}
      <form.Field name="reason" validators={reasonGiven}>
        {(field) => (
          <>
            {usualReasons && (
              <Choice
                label="Usual reasons"
                options={usualReasons}
                value={field.state.value}
                onChange={field.handleChange}
              />
            )}
            <ReasonField hint={hint} {...bind(field)} />
          </>
        )}
      </form.Field>
      <Column gap={8}>
        <SaveButton variant="danger" label={confirmLabel} form={form} saving={progress} />
        <Button label="Not now" onPress={sheet.onClose} />
      </Column>
    </Panel>
  );
}

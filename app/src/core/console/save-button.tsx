import type { AnyFormApi } from '@tanstack/react-form';
import { useOfflineReason } from '../../api/connection';
import { Button } from '../../ui/button';
import { Failure } from '../../ui/callout';

export interface Progress {
  isPending: boolean;
  error: Error | null;
}

interface Props {
  label: string;
  form: AnyFormApi;
  /** The mutation that submitting the form starts. */
  saving: Progress;
}

export const SaveButton = ({ label, form, saving }: Props) => (
  <>
    <Failure error={saving.error} />
    <Button
      variant="main"
      label={label}
      busy={saving.isPending}
      disabledBecause={useOfflineReason()}
      onPress={() => form.handleSubmit()}
    />
  </>
);

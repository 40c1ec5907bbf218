import { type AnyFormApi, useStore } from '@tanstack/react-form';
import { useOfflineReason } from '../../api/connection';
import { Button } from '../../ui/button';
import { Failure } from '../../ui/callout';
import { showToast } from '../../ui/toast';
import { useUnsavedForm } from './unsaved';

export interface Progress {
  isPending: boolean;
  error: Error | null;
}

interface Props {
  label: string;
  variant?: 'main' | 'danger';
  /** The mutation that pressing it starts. */
  saving: Progress;
  disabledBecause?: string | false;
}

/** Sends a change to the server, and says why if it fails. */
export const ChangeButton = ({ saving, disabledBecause, ...button }: Props & { onPress: () => unknown }) => (
  <>
    <Failure error={saving.error} />
    <Button
      variant="main"
      {...button}
      busy={saving.isPending}
      disabledBecause={useOfflineReason() || disabledBecause}
    />
  </>
);

interface SaveProps extends Props {
  form: AnyFormApi;
  uploading?: boolean;
  /** For a form so long that a field's error can be out of sight. */
  whenInvalid?: string;
}

/** Submits a form. Until then, leaving the form with changes asks first. */
export function SaveButton({ form, uploading, whenInvalid, disabledBecause, ...button }: SaveProps) {
  const valid = useStore(form.store, ({ isFieldsValid }) => isFieldsValid);
  useUnsavedForm(form);
  return (
    <ChangeButton
      {...button}
      disabledBecause={
        uploading ? 'Wait for the upload to finish.' : disabledBecause || (!valid && whenInvalid)
      }
      onPress={() => form.handleSubmit()}
    />
  );
}

/** What follows a save: a word that it worked, and the form closes. */
export const afterSaving = (title: string, close: () => void) => (): void => {
  showToast({ title });
  close();
};

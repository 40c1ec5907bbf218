import { LIMITS } from '@faaji/contract/limits';
import { Field, type FieldProps } from '../../ui/field';
import { required } from '../../ui/form';

export const reasonGiven = required('Give a reason.');

/** Why something is being done. `hint` says who will read it. */
export const ReasonField = ({ hint = 'Kept in the audit log.', ...props }: Partial<FieldProps>) => (
  <Field label="Reason" hint={hint} maxLength={LIMITS.noteLength} {...props} />
);

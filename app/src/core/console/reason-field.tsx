import { LIMITS } from '@faaji/contract/limits';
import { Field, type FieldProps } from '../../ui/field';

/** Why an admin is doing something. */
export const ReasonField = (props: Partial<FieldProps>) => (
  <Field label="Reason" hint="Kept in the audit log." maxLength={LIMITS.noteLength} {...props} />
);

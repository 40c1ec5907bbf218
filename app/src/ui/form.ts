import type { Parsed } from '@faaji/contract/parsed';

interface TextFieldApi {
  state: { value: string; meta: { errors: (string | undefined)[] } };
  handleChange: (value: string) => void;
  form: { handleSubmit: () => Promise<void> };
}

/** The props that tie a `Field` to a TanStack Form field. */
export const bind = (field: TextFieldApi) => ({
  value: field.state.value,
  error: field.state.meta.errors[0],
  onChangeText: field.handleChange,
  onSubmitEditing: () => void field.form.handleSubmit(),
});

/** A field's validators, from one of the contract's parsers. The error shows on submit and clears on typing. */
export const checkedBy = (parse: (text: string) => Parsed<unknown>) => ({
  onSubmit: ({ value }: { value: string }) => parse(value).error,
});

export const required = (error: string) => checkedBy((text) => (text.trim() ? { value: text } : { error }));

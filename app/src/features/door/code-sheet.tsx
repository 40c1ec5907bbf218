import { valueOf } from '@faaji/contract/parsed';
import { parseTicketCode } from '@faaji/contract/short-codes';
import { useForm } from '@tanstack/react-form';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { bind, checkedBy } from '../../ui/form';
import { Sheet } from '../../ui/sheet';
import { type } from '../../ui/tokens';

export function CodeSheet({ onCode, onClose }: { onCode: (code: string) => void; onClose: () => void }) {
  const form = useForm({
    defaultValues: { code: '' },
    onSubmit({ value }) {
      onCode(valueOf(parseTicketCode(value.code)));
      onClose();
    },
  });
  return (
    <Sheet title="Type the code" onClose={onClose}>
      <form.Field name="code" validators={checkedBy(parseTicketCode)}>
        {(field) => (
          <Field
            {...bind(field)}
            label="Ticket code"
            hint="It is under the QR code. Capitals and spaces don’t matter."
            autoFocus
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            style={[type.heading, { letterSpacing: 2 }]}
          />
        )}
      </form.Field>
      <Button variant="main" label="Check ticket" onPress={() => form.handleSubmit()} />
    </Sheet>
  );
}

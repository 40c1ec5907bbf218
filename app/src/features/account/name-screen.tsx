import { LIMITS } from '@faaji/contract/limits';
import { type Parsed, valueOf } from '@faaji/contract/parsed';
import { publicName } from '@faaji/contract/phone';
import { useForm } from '@tanstack/react-form';
import { useChange } from '../../api/client';
import { useMe, useSession } from '../../core/session';
import { Button } from '../../ui/button';
import { Failure } from '../../ui/callout';
import { Field } from '../../ui/field';
import { bind, checkedBy } from '../../ui/form';
import { goBack, Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

function parseName(typed: string): Parsed<string> {
  const value = typed.trim();
  if (value === '') return { error: 'Enter your name.' };
  if (value.length > LIMITS.nameLength) return { error: `Use ${LIMITS.nameLength} characters or fewer.` };
  return { value };
}

export function NameScreen() {
  const me = useMe();
  const saving = useChange('PATCH /me', (saved) => useSession.setState({ me: saved }));
  const form = useForm({
    defaultValues: { name: me.displayName ?? '' },
    onSubmit: ({ value }) =>
      saving.mutate({ body: { displayName: valueOf(parseName(value.name)) } }, { onSuccess: goBack }),
  });

  return (
    <Screen
      title="Your name"
      footer={
        <Button variant="main" label="Save" busy={saving.isPending} onPress={() => form.handleSubmit()} />
      }
    >
      <Text colour="muted">
        People check this before they send you money or a ticket. They now see{' '}
        <Text strong>{publicName(me)}</Text>.
      </Text>
      <form.Field name="name" validators={checkedBy(parseName)}>
        {(field) => (
          <Field
            {...bind(field)}
            label="Name"
            autoComplete="name"
            autoCapitalize="words"
            autoCorrect={false}
            autoFocus
          />
        )}
      </form.Field>
      <Failure error={saving.error} />
    </Screen>
  );
}

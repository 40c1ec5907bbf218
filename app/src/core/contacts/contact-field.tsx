import { formatPhone, parsePhone } from '@faaji/contract/phone';
import { useMutation } from '@tanstack/react-query';
import BookUser from 'lucide-react-native/icons/book-user';
import { useState } from 'react';
import { Linking } from 'react-native';
import { askForContacts, hasContacts } from '../../device/contacts';
import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import type { FieldProps } from '../../ui/field';
import { PhoneField } from '../../ui/fields';
import { Column } from '../../ui/layout';
import { ContactSheet } from './contact-sheet';
import { type Entry, onlyNumber, toEntries } from './entries';

/** A phone number, typed or picked from the device's contacts. They never leave the device. */
export function ContactField(
  field: Partial<FieldProps> & { value: string; onChangeText: (text: string) => void },
) {
  const [choices, setChoices] = useState<{ entries: Entry[]; picked?: Entry }>();
  const [contact, setContact] = useState<{ name: string; phone: string }>();

  function fill(name: string, phone: string) {
    setChoices(undefined);
    setContact({ name, phone });
    field.onChangeText(formatPhone(phone));
  }

  const asking = useMutation({
    mutationFn: askForContacts,
    onSuccess(answer) {
      if (answer.outcome === 'refused') return;
      const entries = toEntries(answer.contacts);
      if (answer.outcome === 'listed') return setChoices({ entries });
      const [picked] = entries;
      const phone = picked && onlyNumber(picked);
      if (phone) fill(picked.name, phone);
      else if (picked) setChoices({ entries, picked });
    },
  });

  return (
    <Column gap={8}>
      <PhoneField
        autoComplete="off"
        {...field}
        hint={contact && contact.phone === parsePhone(field.value).value ? contact.name : field.hint}
        after={
          hasContacts && (
            <Button
              compact
              variant="link"
              icon={BookUser}
              label="Contacts"
              busy={asking.isPending}
              onPress={() => asking.mutate()}
            />
          )
        }
      />
      {asking.isError && (
        <Callout tone="bad">Your contacts didn’t open. Try again, or type the number.</Callout>
      )}
      {asking.data?.outcome === 'refused' && <Refused forGood={asking.data.forGood} />}
      {choices && <ContactSheet {...choices} onPick={fill} onClose={() => setChoices(undefined)} />}
    </Column>
  );
}

const Refused = ({ forGood }: { forGood: boolean }) =>
  forGood ? (
    <>
      <Callout>Contacts are switched off for this app. Type the number, or allow them in Settings.</Callout>
      <Button compact label="Open Settings" onPress={() => Linking.openSettings()} />
    </>
  ) : (
    <Callout>Type the number instead, or tap Contacts again to allow access.</Callout>
  );

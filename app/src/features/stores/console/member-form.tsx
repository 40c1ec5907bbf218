import type { Member } from '@faaji/contract/api/stores';
import { parsePhone } from '@faaji/contract/phone';
import { useForm } from '@tanstack/react-form';
import { useChange } from '../../../api/client';
import { Avatar } from '../../../core/avatar';
import { useWorkplace } from '../../../core/console/pages';
import { Panel } from '../../../core/console/panel';
import { afterSaving, SaveButton } from '../../../core/console/save-button';
import { ContactField } from '../../../core/contacts/contact-field';
import { Button } from '../../../ui/button';
import { Failure } from '../../../ui/callout';
import { Choice } from '../../../ui/choice';
import { bind, checkedBy } from '../../../ui/form';
import { Item } from '../../../ui/rows';
import { Text } from '../../../ui/text';
import { linesOf, ROLE_NAMES } from './words';

interface Props {
  member?: Member;
  staff?: Member[];
  onClose: () => void;
}

/** Adds someone, or with `member`, changes their role or removes them. */
export function MemberForm({ member, staff, onClose }: Props) {
  const params = { storeId: useWorkplace().id };
  const save = useChange(
    'PUT /stores/:storeId/staff',
    afterSaving(member ? 'Role saved' : 'Added to the store', onClose),
  );
  const remove = useChange(
    'POST /stores/:storeId/staff/remove',
    afterSaving('Removed from the store', onClose),
  );
  const form = useForm({
    defaultValues: { phone: member?.phone ?? '', role: member?.role ?? 'staff' },
    onSubmit: ({ value }) => save.mutate({ params, body: value }),
  });
  /** Adding someone twice would change their role unseen. */
  function parseNewcomer(typed: string) {
    const parsed = parsePhone(typed);
    return staff?.some(({ phone }) => phone === parsed.value)
      ? { error: 'They already work here. Open them in the list to change their role.' }
      : parsed;
  }

  return (
    <Panel title={member ? 'Change or remove' : 'Add someone'} onClose={onClose}>
      {member ? (
        <Item
          title={linesOf(member).title}
          subtitle={linesOf(member).detail}
          before={<Avatar name={member.name} />}
        />
      ) : (
        <form.Field name="phone" validators={checkedBy(parseNewcomer)}>
          {(field) => <ContactField hint="With no account yet, they get an SMS." {...bind(field)} />}
        </form.Field>
      )}
      <form.Field name="role">
        {({ state, handleChange }) => (
          <Choice
            label="Role"
            options={['staff', 'owner'] as const}
            nameOf={(role) => ROLE_NAMES[role]}
            value={state.value}
            onChange={(role) => handleChange(role)}
          />
        )}
      </form.Field>
      <Text variant="small" colour="muted">
        Staff scan tickets and handle orders. An owner manages everything, refunds and staff included.
      </Text>
      <SaveButton label={member ? 'Save role' : 'Add to the store'} form={form} saving={save} />
      <Failure error={remove.error} />
      {member && (
        <Button
          variant="danger"
          label="Remove from the store"
          busy={remove.isPending}
          onPress={() => remove.mutate({ params, body: { phone: member.phone } })}
        />
      )}
    </Panel>
  );
}

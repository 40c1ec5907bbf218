import { parseMenuName } from '@faaji/contract/food';
import { LIMITS } from '@faaji/contract/limits';
import { useForm } from '@tanstack/react-form';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useChange } from '../../../api/client';
import { Panel } from '../../../core/console/panel';
import { afterSaving, SaveButton } from '../../../core/console/save-button';
import { IconButton } from '../../../ui/button';
import { Field } from '../../../ui/field';
import { bind, checkedBy } from '../../../ui/form';
import { Text } from '../../../ui/text';
import type { MenuPanelProps } from './item-panel';

export function SectionsPanel({ storeId, sections, onClose }: MenuPanelProps) {
  const saving = useChange('PUT /stores/:storeId/menu/sections', afterSaving('Sections saved', onClose));
  const form = useForm({
    defaultValues: { sections: sections.map(({ id, name }) => ({ id, name })) },
    onSubmit: ({ value }) => saving.mutate({ params: { storeId }, body: value }),
  });

  const row = (index: number) => (
    <form.Field key={index} name={`sections[${index}].name`} validators={checkedBy(parseMenuName)}>
      {(field) => (
        <Field
          {...bind(field)}
          label={`Section ${index + 1}`}
          maxLength={LIMITS.nameLength}
          after={
            index > 0 && (
              <IconButton
                icon={ArrowUp}
                label={`Move ${field.state.value} up`}
                onPress={() => form.swapFieldValues('sections', index, index - 1)}
              />
            )
          }
        />
      )}
    </form.Field>
  );
  return (
    <Panel title="Sections" onClose={onClose}>
      <Text variant="small" colour="muted">
        Customers see them in this order. A section comes with its first item, and goes with its last.
      </Text>
      <form.Field name="sections" mode="array">
        {({ state }) => state.value.map((_, index) => row(index))}
      </form.Field>
      <SaveButton label="Save sections" form={form} saving={saving} />
    </Panel>
  );
}

import type { MenuItem, MenuSection } from '@faaji/contract/api/food';
import { ITEM_PRICE_RANGE, parseMenuName } from '@faaji/contract/food';
import { LIMITS } from '@faaji/contract/limits';
import { parseNaira, typedNaira } from '@faaji/contract/money';
import { valueOf } from '@faaji/contract/parsed';
import { useForm } from '@tanstack/react-form';
import { useState } from 'react';
import { useChange } from '../../../api/client';
import { OfferedBox } from '../../../core/console/offered-box';
import { Panel } from '../../../core/console/panel';
import { afterSaving, SaveButton } from '../../../core/console/save-button';
import { UploadField } from '../../../core/console/upload-field';
import { Chip, Rail } from '../../../ui/chip';
import { Field } from '../../../ui/field';
import { AmountField } from '../../../ui/fields';
import { bind, checkedBy } from '../../../ui/form';
import { Column } from '../../../ui/layout';

export interface MenuPanelProps {
  storeId: string;
  sections: MenuSection[];
  onClose: () => void;
}

const parsePrice = (typed: string) => parseNaira(typed, ITEM_PRICE_RANGE);

const draftOf = (item: MenuItem | undefined, sections: MenuSection[]) => ({
  name: item?.name ?? '',
  about: item?.about ?? '',
  price: item ? typedNaira(item.priceKobo) : '',
  section: sections.find(({ items }) => items.some(({ id }) => id === item?.id))?.name ?? '',
  imageUrl: item?.imageUrl ?? null,
  withdrawn: item?.withdrawn ?? false,
});

export function ItemPanel({ storeId, sections, item, onClose }: MenuPanelProps & { item?: MenuItem }) {
  const onSaved = afterSaving('Item saved', onClose);
  const add = useChange('POST /stores/:storeId/menu/items', onSaved);
  const edit = useChange('PUT /stores/:storeId/menu/items/:id', onSaved);
  const [uploading, setUploading] = useState(false);
  const saving = item ? edit : add;
  const form = useForm({
    defaultValues: draftOf(item, sections),
    onSubmit({ value: { price, ...rest } }) {
      const body = { ...rest, priceKobo: valueOf(parsePrice(price)) };
      if (item) edit.mutate({ params: { storeId, id: item.id }, body });
      else add.mutate({ params: { storeId }, body });
    },
  });

  const footer = <SaveButton label="Save item" form={form} saving={saving} uploading={uploading} />;
  return (
    <Panel title={item ? 'Edit item' : 'New item'} onClose={onClose} footer={footer}>
      <form.Field name="name" validators={checkedBy(parseMenuName)}>
        {(field) => <Field {...bind(field)} label="Name" maxLength={LIMITS.nameLength} />}
      </form.Field>
      <form.Field name="price" validators={checkedBy(parsePrice)}>
        {(field) => <AmountField {...bind(field)} label="Price" />}
      </form.Field>
      <form.Field name="section" validators={checkedBy(parseMenuName)}>
        {(field) => (
          <Column gap={8}>
            <Field
              {...bind(field)}
              label="Section"
              placeholder="Such as Soups or Drinks"
              maxLength={LIMITS.nameLength}
            />
            <Rail>
              {sections.map(({ id, name }) => (
                <Chip
                  key={id}
                  label={name}
                  selected={name === field.state.value}
                  onPress={() => field.handleChange(name)}
                />
              ))}
            </Rail>
          </Column>
        )}
      </form.Field>
      <form.Field name="about">
        {(field) => <Field {...bind(field)} label="Description (optional)" maxLength={LIMITS.noteLength} />}
      </form.Field>
      <form.Field name="imageUrl">
        {(field) => (
          <UploadField
            label="Photo"
            type="image"
            onBusyChange={setUploading}
            value={field.state.value}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
      <form.Field name="withdrawn">{(field) => <OfferedBox label="On the menu" field={field} />}</form.Field>
    </Panel>
  );
}

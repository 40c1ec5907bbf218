import type { StoreProfile } from '@faaji/contract/api/stores';
import { LIMITS } from '@faaji/contract/limits';
import { valueOf } from '@faaji/contract/parsed';
import { parseDiscount } from '@faaji/contract/stores';
import { useForm } from '@tanstack/react-form';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useApi, useChange } from '../../../api/client';
import { ConsoleScreen } from '../../../core/console/console-screen';
import { type ConsolePage, useWorkplace } from '../../../core/console/pages';
import { SaveButton } from '../../../core/console/save-button';
import { markSaved } from '../../../core/console/unsaved';
import { UploadField } from '../../../core/console/upload-field';
import { Field } from '../../../ui/field';
import { bind, checkedBy, required } from '../../../ui/form';
import { Card } from '../../../ui/layout';
import { Loaded } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';

function Profile() {
  const query = useApi('GET /stores/:storeId/profile', { params: { storeId: useWorkplace().id } });
  return (
    <ConsoleScreen title="Store page" subtitle="What customers see">
      <Loaded query={query}>{(store) => <ProfileForm {...store} />}</Loaded>
    </ConsoleScreen>
  );
}

function ProfileForm({ id: storeId, kind, name, about, imageUrl, discountPct }: StoreProfile) {
  const [uploading, setUploading] = useState(false);
  const save = useChange('PUT /stores/:storeId/profile', () => showToast({ title: 'Store page saved' }));
  const form = useForm({
    defaultValues: { name, about, imageUrl, discount: String(discountPct) },
    onSubmit: ({ value: { discount, ...rest }, formApi }) =>
      save.mutate(
        { params: { storeId }, body: { ...rest, discountPct: valueOf(parseDiscount(discount)) } },
        { onSuccess: () => markSaved(formApi) },
      ),
  });
  return (
    <Card gap={16} style={{ maxWidth: 640 }}>
      <form.Field name="name" validators={required('Enter a name.')}>
        {(field) => <Field label="Name" maxLength={LIMITS.nameLength} {...bind(field)} />}
      </form.Field>
      <form.Field name="about">
        {({ state, handleChange }) => (
          <Field
            label="About"
            multiline
            style={{ minHeight: 120, textAlignVertical: 'top' }}
            maxLength={LIMITS.aboutLength}
            value={state.value}
            onChangeText={handleChange}
          />
        )}
      </form.Field>
      <form.Field name="imageUrl">
        {({ state, handleChange }) => (
          <UploadField
            label="Picture"
            type="image"
            value={state.value}
            onChange={handleChange}
            onBusyChange={setUploading}
          />
        )}
      </form.Field>
      {kind === 'retail' && (
        <form.Field name="discount" validators={checkedBy(parseDiscount)}>
          {(field) => (
            <Field
              label="Discount"
              inputMode="numeric"
              after={<Text strong>%</Text>}
              hint="It comes off every bill from the moment you save. Print a new poster if it changes."
              {...bind(field)}
            />
          )}
        </form.Field>
      )}
      <SaveButton label="Save store page" form={form} saving={save} uploading={uploading} />
    </Card>
  );
}

export const profilePage: ConsolePage = {
  slug: 'store',
  label: 'Store page',
  icon: Store,
  place: 'store',
  ownerOnly: true,
  Page: Profile,
};

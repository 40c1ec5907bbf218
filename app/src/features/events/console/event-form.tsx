import type { OwnEvent } from '@faaji/contract/api/events';
import { LIMITS } from '@faaji/contract/limits';
import { addMs, DAY_MS, fromLagos, HOUR_MS, lagosDate, lagosTime, type Moment } from '@faaji/contract/time';
import { plural } from '@faaji/contract/words';
import { useForm } from '@tanstack/react-form';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useChange } from '../../../api/client';
import { serverNow } from '../../../api/clock';
import { useWorkplace } from '../../../core/console/pages';
import { Panel } from '../../../core/console/panel';
import { SaveButton } from '../../../core/console/save-button';
import { UploadField } from '../../../core/console/upload-field';
import { Callout } from '../../../ui/callout';
import { Field } from '../../../ui/field';
import { bind, required } from '../../../ui/form';
import { Row } from '../../../ui/layout';
import { WhenField } from '../../../ui/when-field';
import { totalOf } from './marks';

const NAMES = [
  { name: 'title', label: 'Title' },
  { name: 'venue', label: 'Venue' },
  { name: 'city', label: 'City' },
] as const;

const toWall = (moment: Moment) => ({ date: lagosDate(moment), time: lagosTime(moment) });
type WallTime = ReturnType<typeof toWall>;
const toInstant = ({ date, time }: WallTime) => fromLagos(date, time).toISOString();

function valuesOf(event?: OwnEvent) {
  const { id = randomUUID(), title = '', venue = '', city = '', about = '', imageUrl = null } = event ?? {};
  const startsAt = event?.startsAt ?? fromLagos(lagosDate(addMs(serverNow(), 7 * DAY_MS)), '19:00');
  const endsAt = event?.endsAt ?? addMs(startsAt, 3 * HOUR_MS);
  return { id, title, venue, city, about, imageUrl, start: toWall(startsAt), end: toWall(endsAt) };
}

interface Props {
  /** Left out for a new one. */
  event?: OwnEvent;
  onSaved: (event: OwnEvent) => void;
  onClose: () => void;
}

export function EventForm({ event, onSaved, onClose }: Props) {
  const storeId = useWorkplace().id;
  const [defaultValues] = useState(() => valuesOf(event));
  const sold = event ? totalOf(event, 'sold') : 0;
  const [uploading, setUploading] = useState(false);
  const save = useChange('PUT /stores/:storeId/events/:eventId', onSaved);
  const form = useForm({
    defaultValues,
    onSubmit: ({ value: { id, start, end, ...words } }) =>
      save.mutate({
        params: { storeId, eventId: id },
        body: { ...words, startsAt: toInstant(start), endsAt: toInstant(end), withdrawn: event?.withdrawn },
      }),
  });

  /** The end follows the start, so the event keeps its length. */
  function moveStart(next: WallTime) {
    const { start, end } = form.state.values;
    const movedMs = Date.parse(toInstant(next)) - Date.parse(toInstant(start));
    form.setFieldValue('start', next);
    form.setFieldValue('end', toWall(addMs(toInstant(end), movedMs)));
  }

  const footer = (
    <SaveButton
      label="Save event"
      form={form}
      saving={save}
      uploading={uploading}
      whenInvalid="Fill in the title, venue and city above."
    />
  );
  return (
    <Panel title={event ? 'Edit event' : 'New event'} onClose={onClose} footer={footer}>
      {NAMES.map(({ name, label }) => (
        <form.Field key={name} name={name} validators={required(`Enter a ${name}.`)}>
          {(field) => <Field label={label} maxLength={LIMITS.nameLength} {...bind(field)} />}
        </form.Field>
      ))}
      <form.Field name="start">
        {(field) => <WallTimeField label="Start" value={field.state.value} onChange={moveStart} />}
      </form.Field>
      <form.Field name="end">
        {(field) => <WallTimeField label="End" value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      {sold > 0 && (
        <Callout>
          With {plural(sold, 'ticket')} sold, it can start later but not earlier. Tickets stay good, and their
          holders are told of a new start or venue.
        </Callout>
      )}
      <form.Field name="about">
        {(field) => (
          <Field
            label="About (optional)"
            multiline
            numberOfLines={3}
            maxLength={LIMITS.aboutLength}
            value={field.state.value}
            onChangeText={field.handleChange}
          />
        )}
      </form.Field>
      <form.Field name="imageUrl">
        {(field) => (
          <UploadField
            label="Picture"
            type="image"
            value={field.state.value}
            onChange={field.handleChange}
            onBusyChange={setUploading}
          />
        )}
      </form.Field>
    </Panel>
  );
}

const WallTimeField = ({
  label,
  value,
  onChange,
}: {
  label: string;
  value: WallTime;
  onChange: (value: WallTime) => void;
}) => (
  <Row>
    {(['date', 'time'] as const).map((mode) => (
      <WhenField
        key={mode}
        mode={mode}
        label={`${label} ${mode}`}
        value={value[mode]}
        onChange={(part) => onChange({ ...value, [mode]: part })}
      />
    ))}
  </Row>
);

import type { ManagedSong } from '@faaji/contract/api/music';
import { LIMITS } from '@faaji/contract/limits';
import { formatWhen, fromLagos, lagosDate, lagosTime } from '@faaji/contract/time';
import { useForm } from '@tanstack/react-form';
import { useState } from 'react';
import { useChange } from '../../../api/client';
import { serverNow } from '../../../api/clock';
import { Panel } from '../../../core/console/panel';
import { ReasonField, reasonGiven } from '../../../core/console/reason-field';
import { SaveButton } from '../../../core/console/save-button';
import { UploadField } from '../../../core/console/upload-field';
import { Button } from '../../../ui/button';
import { Failure } from '../../../ui/callout';
import { Field } from '../../../ui/field';
import { bind, required } from '../../../ui/form';
import { Row } from '../../../ui/layout';
import { showToast } from '../../../ui/toast';
import { WhenField } from '../../../ui/when-field';

function valuesOf(song: Partial<ManagedSong> = {}) {
  const {
    title = '',
    artist = '',
    notes = '',
    audioUrl = '',
    coverUrl = null,
    releaseAt = serverNow(),
  } = song;
  return {
    title,
    artist,
    notes,
    audioUrl,
    coverUrl,
    date: lagosDate(releaseAt),
    time: lagosTime(releaseAt),
    reason: '',
  };
}

function announce({ title, status, releaseAt }: ManagedSong): void {
  const detail = status === 'scheduled' ? formatWhen(releaseAt, serverNow()) : undefined;
  showToast({ title: `${title} is ${status}`, detail });
}

function useSongForm(song: ManagedSong | undefined, onDone: () => void) {
  const finish = (saved: ManagedSong) => {
    announce(saved);
    onDone();
  };
  const adding = useChange('POST /admin/songs', finish);
  const editing = useChange('PUT /admin/songs/:id', finish);
  const withdrawing = useChange('PATCH /admin/songs/:id', finish);
  const [defaultValues] = useState(() => valuesOf(song));
  const form = useForm({
    defaultValues,
    onSubmit({ value: { date, time, ...rest } }) {
      const body = { ...rest, releaseAt: fromLagos(date, time).toISOString() };
      if (song) editing.mutate({ params: { id: song.id }, body });
      else adding.mutate({ body });
    },
  });

  async function toggleWithdrawn({ id, status }: ManagedSong) {
    if ((await form.validateField('reason', 'submit')).length > 0) return;
    const body = { withdrawn: status !== 'withdrawn', reason: form.getFieldValue('reason') };
    withdrawing.mutate({ params: { id }, body });
  }
  return { form, saving: song ? editing : adding, withdrawing, toggleWithdrawn };
}

export function SongPanel({ song, onClose }: { song?: ManagedSong; onClose: () => void }) {
  const { form, saving, withdrawing, toggleWithdrawn } = useSongForm(song, onClose);
  const [sendingAudio, setSendingAudio] = useState(false);
  const [sendingCover, setSendingCover] = useState(false);
  return (
    <Panel title={song ? 'Edit song' : 'New song'} onClose={onClose}>
      <form.Field name="audioUrl" validators={required('Upload the recording.')}>
        {({ state, handleChange }) => (
          <UploadField
            label="Recording"
            type="audio"
            onBusyChange={setSendingAudio}
            value={state.value}
            error={state.meta.errors[0]}
            onChange={(url) => handleChange(url ?? '')}
          />
        )}
      </form.Field>
      <form.Field name="coverUrl">
        {({ state, handleChange }) => (
          <UploadField
            label="Cover"
            type="private-image"
            onBusyChange={setSendingCover}
            value={state.value}
            onChange={handleChange}
          />
        )}
      </form.Field>
      <form.Field name="title" validators={required('Enter the song’s title.')}>
        {(field) => <Field {...bind(field)} label="Title" maxLength={LIMITS.nameLength} />}
      </form.Field>
      <form.Field name="artist" validators={required('Enter the artist’s name.')}>
        {(field) => <Field {...bind(field)} label="Artist" maxLength={LIMITS.nameLength} />}
      </form.Field>
      <form.Field name="notes">
        {(field) => (
          <Field {...bind(field)} label="Notes" multiline numberOfLines={3} maxLength={LIMITS.aboutLength} />
        )}
      </form.Field>
      <Row gap={12}>
        <form.Field name="date">
          {({ state, handleChange }) => (
            <WhenField label="Release date" mode="date" value={state.value} onChange={handleChange} />
          )}
        </form.Field>
        <form.Field name="time">
          {({ state, handleChange }) => (
            <WhenField label="Time in Lagos" mode="time" value={state.value} onChange={handleChange} />
          )}
        </form.Field>
      </Row>
      <form.Field name="reason" validators={reasonGiven}>
        {(field) => <ReasonField {...bind(field)} />}
      </form.Field>
      <SaveButton
        label="Save song"
        form={form}
        saving={saving}
        uploading={sendingAudio || sendingCover}
        whenInvalid="Fix the fields marked above."
      />
      <Failure error={withdrawing.error} />
      {song && (
        <Button
          {...(song.status === 'withdrawn'
            ? { label: 'Put song back' }
            : { label: 'Withdraw song', variant: 'danger' })}
          busy={withdrawing.isPending}
          onPress={() => toggleWithdrawn(song)}
        />
      )}
    </Panel>
  );
}

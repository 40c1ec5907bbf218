import { parseSeatPrice } from '@faaji/contract/cinema';
import { valueOf } from '@faaji/contract/parsed';
import { plural } from '@faaji/contract/words';
import { useForm, useStore } from '@tanstack/react-form';
import { useChange } from '../../../../api/client';
import { useWorkplace } from '../../../../core/console/pages';
import { Panel } from '../../../../core/console/panel';
import { SaveButton } from '../../../../core/console/save-button';
import { AmountField } from '../../../../ui/fields';
import { bind, checkedBy, required } from '../../../../ui/form';
import { showToast } from '../../../../ui/toast';
import { MoviePicker, ScreenPicker } from './pickers';
import { ONCE, RepeatFields, startsOf } from './repeat-fields';
import { type Slot, SlotFields } from './slot-fields';

interface Props {
  date: string;
  onSaved: (firstStart: string) => void;
  onClose: () => void;
}

export function NewShowtime({ date, onSaved, onClose }: Props) {
  const params = { storeId: useWorkplace().id };
  const save = useChange('POST /stores/:storeId/showtimes', ({ ids }) =>
    showToast({ title: `${plural(ids.length, 'showtime')} now on sale` }),
  );
  const slot: Slot = { date, time: '19:00', format: '2D' };
  const form = useForm({
    defaultValues: { movieId: '', screenId: '', slot, price: '', repeat: ONCE },
    onSubmit({ value: { movieId, screenId, price, ...when } }) {
      const starts = startsOf(when);
      const body = {
        movieId,
        screenId,
        starts,
        format: when.slot.format,
        priceKobo: valueOf(parseSeatPrice(price)),
      };
      save.mutate({ params, body }, { onSuccess: () => onSaved(starts[0] ?? date) });
    },
  });

  const count = useStore(form.store, ({ values }) => startsOf(values).length);
  const footer = (
    <SaveButton
      label={`Put ${plural(count, 'showtime')} on sale`}
      form={form}
      saving={save}
      disabledBecause={count === 0 && 'Choose at least one day.'}
      whenInvalid="It needs a movie, a screen and a price."
    />
  );
  return (
    <Panel title="New showtime" onClose={onClose} footer={footer}>
      <form.Field name="movieId" validators={required('Choose a movie.')}>
        {({ state, handleChange }) => <MoviePicker error={state.meta.errors[0]} onChange={handleChange} />}
      </form.Field>
      <form.Field name="screenId" validators={required('Choose a screen.')}>
        {({ state, handleChange }) => (
          <ScreenPicker value={state.value} error={state.meta.errors[0]} onChange={handleChange} />
        )}
      </form.Field>
      <form.Field name="slot">
        {({ state, handleChange }) => <SlotFields value={state.value} onChange={handleChange} />}
      </form.Field>
      <form.Field name="price" validators={checkedBy(parseSeatPrice)}>
        {(field) => <AmountField label="Price" {...bind(field)} />}
      </form.Field>
      <form.Field name="repeat">
        {({ state, handleChange }) => <RepeatFields value={state.value} onChange={handleChange} />}
      </form.Field>
    </Panel>
  );
}

import type { House } from '@faaji/contract/api/cinema-shapes';
import { parseSeatPrice } from '@faaji/contract/cinema';
import { typedNaira } from '@faaji/contract/money';
import { valueOf } from '@faaji/contract/parsed';
import { fromLagos, lagosDate, lagosTime } from '@faaji/contract/time';
import { useForm } from '@tanstack/react-form';
import { useChange } from '../../../../api/client';
import { useWorkplace } from '../../../../core/console/pages';
import { Panel } from '../../../../core/console/panel';
import { SaveButton } from '../../../../core/console/save-button';
import { Callout } from '../../../../ui/callout';
import { AmountField } from '../../../../ui/fields';
import { bind, checkedBy } from '../../../../ui/form';
import { SlotFields } from './slot-fields';

interface Props {
  show: House;
  onSaved: (startsAt: string) => void;
  onClose: () => void;
}

export function EditShowtime({ show, onSaved, onClose }: Props) {
  const params = { storeId: useWorkplace().id, showtimeId: show.id };
  const save = useChange('PUT /stores/:storeId/showtimes/:showtimeId');
  const fixed = show.sold > 0;
  const form = useForm({
    defaultValues: {
      slot: { date: lagosDate(show.startsAt), time: lagosTime(show.startsAt), format: show.format },
      price: typedNaira(show.priceKobo),
    },
    onSubmit({ value: { slot, price } }) {
      const { startsAt, format } = fixed
        ? show
        : { ...slot, startsAt: fromLagos(slot.date, slot.time).toISOString() };
      const body = { startsAt, format, priceKobo: valueOf(parseSeatPrice(price)) };
      save.mutate({ params, body }, { onSuccess: () => onSaved(startsAt) });
    },
  });

  const footer = <SaveButton label="Save showtime" form={form} saving={save} />;
  return (
    <Panel title={show.title} onClose={onClose} footer={footer}>
      {fixed ? (
        <Callout>
          Tickets are sold, so the time and format are fixed. A new price is for later buyers.
        </Callout>
      ) : (
        <form.Field name="slot">
          {(field) => <SlotFields value={field.state.value} onChange={field.handleChange} />}
        </form.Field>
      )}
      <form.Field name="price" validators={checkedBy(parseSeatPrice)}>
        {(field) => <AmountField label="Price" {...bind(field)} />}
      </form.Field>
    </Panel>
  );
}

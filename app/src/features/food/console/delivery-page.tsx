import type { Delivery } from '@faaji/contract/api/food';
import { DELIVERY_FEE_RANGE } from '@faaji/contract/food';
import { type DayHours, everyDay, type Hours, openingAt, WEEKDAYS } from '@faaji/contract/hours';
import { parseNaira, typedNaira } from '@faaji/contract/money';
import { valueOf } from '@faaji/contract/parsed';
import { useForm } from '@tanstack/react-form';
import Clock from 'lucide-react-native/icons/clock';
import { useApi, useChange } from '../../../api/client';
import { useNow } from '../../../api/clock';
import { ConsoleScreen } from '../../../core/console/console-screen';
import { type ConsolePage, useWorkplace } from '../../../core/console/pages';
import { SaveButton } from '../../../core/console/save-button';
import { markSaved } from '../../../core/console/unsaved';
import { Button } from '../../../ui/button';
import { Checkbox } from '../../../ui/choice';
import { AmountField } from '../../../ui/fields';
import { bind, checkedBy } from '../../../ui/form';
import { Column, Row } from '../../../ui/layout';
import { ItemCard, Section } from '../../../ui/rows';
import { Loaded } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';
import { WhenInput } from '../../../ui/when-input';

const USUAL_DAY: DayHours = { opens: '09:00', closes: '21:00' };

const parseFee = (typed: string) => parseNaira(typed, DELIVERY_FEE_RANGE);

function HoursAndDelivery() {
  const { id: storeId } = useWorkplace();
  const query = useApi('GET /stores/:storeId/delivery', { params: { storeId } });
  const now = useNow();
  return (
    <ConsoleScreen
      title="Hours and delivery"
      subtitle={query.data && `Customers now see: ${openingAt(query.data.hours, now).words}`}
    >
      <Loaded query={query}>{(saved) => <DeliveryForm storeId={storeId} saved={saved} />}</Loaded>
    </ConsoleScreen>
  );
}

function DeliveryForm({ storeId, saved }: { storeId: string; saved: Delivery }) {
  const saving = useChange('PUT /stores/:storeId/delivery', () =>
    showToast({ title: 'Hours and fee saved' }),
  );
  const form = useForm({
    defaultValues: { hours: saved.hours, fee: typedNaira(saved.deliveryFeeKobo) },
    onSubmit: ({ value: { hours, fee }, formApi }) =>
      saving.mutate(
        { params: { storeId }, body: { hours, deliveryFeeKobo: valueOf(parseFee(fee)) } },
        { onSuccess: () => markSaved(formApi) },
      ),
  });
  return (
    <Column gap={16} style={{ maxWidth: 640 }}>
      <form.Field name="hours">
        {(field) => <Week hours={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      <form.Field name="fee" validators={checkedBy(parseFee)}>
        {(field) => (
          <AmountField
            {...bind(field)}
            label="Delivery fee"
            hint="Added to every order. Enter 0 for free delivery."
          />
        )}
      </form.Field>
      <SaveButton label="Save hours and fee" form={form} saving={saving} />
    </Column>
  );
}

const Week = ({ hours, onChange }: { hours: Hours; onChange: (hours: Hours) => void }) => (
  <Section
    title="Opens and closes"
    action={
      <Button
        compact
        variant="link"
        label="Copy Monday to all"
        onPress={() => onChange(everyDay(hours[0] ?? null))}
      />
    }
  >
    <ItemCard>
      {WEEKDAYS.map((name, index) => (
        <Day
          key={name}
          name={name}
          times={hours[index] ?? null}
          onChange={(times) => onChange(hours.map((day, at) => (at === index ? times : day)))}
        />
      ))}
    </ItemCard>
  </Section>
);

function remarkOn(times: DayHours | null): string {
  if (!times) return 'Closed';
  if (times.closes === times.opens) return '24 hours';
  return times.closes < times.opens ? 'Closes the next day' : '';
}

const Day = ({
  name,
  times,
  onChange,
}: {
  name: string;
  times: DayHours | null;
  onChange: (times: DayHours | null) => void;
}) => (
  <Row wrap style={{ paddingVertical: 4, rowGap: 4 }}>
    <Column style={{ minWidth: 136 }}>
      <Checkbox label={name} value={times !== null} onChange={(open) => onChange(open ? USUAL_DAY : null)} />
    </Column>
    {times && (
      <Row style={{ flexBasis: 320, flexShrink: 1 }}>
        {(['opens', 'closes'] as const).map((end) => (
          <Column key={end} grow>
            <WhenInput
              mode="time"
              label={`${name} ${end}`}
              value={times[end]}
              onChange={(time) => onChange({ ...times, [end]: time })}
            />
          </Column>
        ))}
      </Row>
    )}
    <Text variant="small" colour="muted">
      {remarkOn(times)}
    </Text>
  </Row>
);

export const deliveryPage: ConsolePage = {
  slug: 'hours',
  label: 'Hours and delivery',
  icon: Clock,
  place: ['restaurant'],
  ownerOnly: true,
  Page: HoursAndDelivery,
};

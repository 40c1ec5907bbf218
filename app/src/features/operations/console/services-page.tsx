import type { Service } from '@faaji/contract/api/services';
import { formatNaira, parseNaira, typedNaira } from '@faaji/contract/money';
import { valueOf } from '@faaji/contract/parsed';
import { canSwitchOff, FEE_RANGE } from '@faaji/contract/services';
import { useForm } from '@tanstack/react-form';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useChange, usePages } from '../../../api/client';
import { ConsoleScreen } from '../../../core/console/console-screen';
import { useOpenRow } from '../../../core/console/open-row';
import type { ConsolePage } from '../../../core/console/pages';
import { Panel } from '../../../core/console/panel';
import { ReasonField, reasonGiven } from '../../../core/console/reason-field';
import { afterSaving, SaveButton } from '../../../core/console/save-button';
import { Pictured, Table, type TableColumn } from '../../../core/console/table';
import { SERVICES } from '../../../core/services';
import { Badge } from '../../../ui/badge';
import { Checkbox } from '../../../ui/choice';
import { AmountField } from '../../../ui/fields';
import { bind, checkedBy } from '../../../ui/form';
import { IconDisc } from '../../../ui/icon';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';

const COLUMNS: TableColumn<Service>[] = [
  {
    title: 'Service',
    share: 2,
    cell: ({ id, feeKobo }) => (
      <Pictured title={SERVICES[id].label} detail={feeKobo > 0 ? `${formatNaira(feeKobo)} fee` : 'No fee'}>
        <IconDisc glyph={SERVICES[id].icon} size={32} />
      </Pictured>
    ),
  },
  {
    title: 'Status',
    right: true,
    cell: ({ switchedOff }) =>
      switchedOff ? <Badge tone="muted" label="Switched off" /> : <Badge tone="good" label="On" />,
  },
];

const parseFee = (typed: string) => parseNaira(typed, FEE_RANGE);

function ServicePanel({ id, feeKobo, switchedOff, onClose }: Service & { onClose: () => void }) {
  const { label } = SERVICES[id];
  const saving = useChange('PATCH /admin/services', afterSaving(`${label} saved`, onClose));
  const form = useForm({
    defaultValues: { fee: typedNaira(feeKobo), on: !switchedOff, reason: '' },
    onSubmit: ({ value: { fee, on, reason } }) =>
      saving.mutate({ body: { id, feeKobo: valueOf(parseFee(fee)), switchedOff: !on, reason } }),
  });
  return (
    <Panel title={label} onClose={onClose}>
      <form.Field name="fee" validators={checkedBy(parseFee)}>
        {(field) => (
          <AmountField label="Fee" hint="Added to each payment, and shown before the PIN." {...bind(field)} />
        )}
      </form.Field>
      {canSwitchOff(id) && (
        <Column>
          <form.Field name="on">
            {(field) => (
              <Checkbox label="Open to customers" value={field.state.value} onChange={field.handleChange} />
            )}
          </form.Field>
          <Text variant="small" colour="muted">
            Switched off, it leaves Home and takes no payments. What is already paid for still settles.
          </Text>
        </Column>
      )}
      <form.Field name="reason" validators={reasonGiven}>
        {(field) => <ReasonField {...bind(field)} />}
      </form.Field>
      <SaveButton label="Save service" form={form} saving={saving} />
    </Panel>
  );
}

function Services() {
  const services = usePages('GET /admin/services', {});
  const { openId, row, close } = useOpenRow(services.data);
  return (
    <ConsoleScreen
      title="Services"
      subtitle="Fees, and the switches for Lottery and Donate"
      panel={row && <ServicePanel key={openId} {...row} onClose={close} />}
    >
      <Table query={services} columns={COLUMNS} empty={null} opens />
    </ConsoleScreen>
  );
}

export const servicesPage: ConsolePage = {
  slug: 'services',
  label: 'Services',
  icon: SlidersHorizontal,
  place: 'admin',
  Page: Services,
};

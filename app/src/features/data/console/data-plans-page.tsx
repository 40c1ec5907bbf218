import type { DataPlan } from '@faaji/contract/api/data';
import { formatNaira } from '@faaji/contract/money';
import { type Network, NETWORKS } from '@faaji/contract/networks';
import Wifi from 'lucide-react-native/icons/wifi';
import { useState } from 'react';
import { useChange, usePages } from '../../../api/client';
import { ConsoleScreen } from '../../../core/console/console-screen';
import { AddButton, useOpenRow } from '../../../core/console/open-row';
import type { ConsolePage } from '../../../core/console/pages';
import { Panel } from '../../../core/console/panel';
import { OnSaleBadge, PlanForm } from '../../../core/console/plan-form';
import { afterSaving } from '../../../core/console/save-button';
import { Table, type TableColumn, TwoLines } from '../../../core/console/table';
import { Choice } from '../../../ui/choice';
import { Empty } from '../../../ui/states';

const COLUMNS: TableColumn<DataPlan>[] = [
  { title: 'Plan', share: 2, cell: ({ name, code }) => <TwoLines title={name} detail={code} /> },
  { title: 'Status', cell: ({ onSale }) => <OnSaleBadge onSale={onSale} /> },
  { title: 'Price', right: true, cell: ({ priceKobo }) => formatNaira(priceKobo) },
];

function PlanPanel({ network, plan, onClose }: { network: Network; plan?: DataPlan; onClose: () => void }) {
  const onSaved = afterSaving('Plan saved', onClose);
  const adding = useChange('POST /admin/data-plans', onSaved);
  const editing = useChange('PUT /admin/data-plans/:id', onSaved);
  return (
    <Panel title={plan?.name ?? `New ${network} plan`} onClose={onClose}>
      <PlanForm
        plan={plan}
        saving={plan ? editing : adding}
        onSave={(body) =>
          plan
            ? editing.mutate({ params: { id: plan.id }, body })
            : adding.mutate({ body: { ...body, network } })
        }
      />
    </Panel>
  );
}

function DataPlans() {
  const [network, setNetwork] = useState<Network>('MTN');
  const plans = usePages('GET /admin/data-plans', { query: { network } });
  const { openId, row: plan, isNew, close } = useOpenRow(plans.data);
  return (
    <ConsoleScreen
      title="Data plans"
      subtitle="The bundles on the Airtime screen"
      actions={<AddButton label="Add plan" />}
      panel={(plan || isNew) && <PlanPanel key={openId} network={network} plan={plan} onClose={close} />}
    >
      <Choice label="Network" options={NETWORKS} value={network} onChange={setNetwork} />
      <Table
        query={plans}
        columns={COLUMNS}
        opens
        empty={
          <Empty
            icon={Wifi}
            title={`No ${network} plans yet`}
            detail="Add each one that your provider sells."
          />
        }
      />
    </ConsoleScreen>
  );
}

export const dataPlansPage: ConsolePage = {
  slug: 'data-plans',
  label: 'Data plans',
  icon: Wifi,
  place: 'admin',
  Page: DataPlans,
};

import type { Biller } from '@faaji/contract/api/bills';
import { billerName } from '@faaji/contract/bills';
import { formatNaira } from '@faaji/contract/money';
import { plural } from '@faaji/contract/words';
import Zap from 'lucide-react-native/icons/zap';
import { usePages } from '../../../api/client';
import { ConsoleScreen } from '../../../core/console/console-screen';
import { AddButton, useOpenRow } from '../../../core/console/open-row';
import type { ConsolePage } from '../../../core/console/pages';
import { Panel } from '../../../core/console/panel';
import { OnSaleBadge } from '../../../core/console/plan-form';
import { afterSaving } from '../../../core/console/save-button';
import { Table, type TableColumn, TwoLines } from '../../../core/console/table';
import { Empty } from '../../../ui/states';
import { BillerForm } from './biller-form';
import { Plans } from './plans';

const COLUMNS: TableColumn<Biller>[] = [
  {
    title: 'Biller',
    share: 2,
    cell: (biller) => <TwoLines title={billerName(biller)} detail={biller.area} />,
  },
  {
    title: 'Sells',
    share: 2,
    cell: ({ service, plans, minKobo, maxKobo }) =>
      service === 'internet'
        ? plural(plans.filter((plan) => plan.onSale).length, 'plan')
        : `${formatNaira(minKobo)} to ${formatNaira(maxKobo)}`,
  },
  {
    title: 'Status',
    right: true,
    cell: ({ onSale }) => <OnSaleBadge onSale={onSale} />,
  },
];

function Billers() {
  const billers = usePages('GET /admin/billers', {});
  const { openId, row: biller, isNew, close } = useOpenRow(billers.data);

  return (
    <ConsoleScreen
      title="Billers"
      subtitle="Who customers can pay for electricity and internet"
      actions={<AddButton label="Add biller" />}
      panel={
        (biller || isNew) && (
          <Panel key={openId} title={biller ? billerName(biller) : 'New biller'} onClose={close}>
            {biller?.service === 'internet' && <Plans biller={biller} />}
            <BillerForm biller={biller} onSaved={afterSaving('Biller saved', close)} />
          </Panel>
        )
      }
    >
      <Table
        query={billers}
        columns={COLUMNS}
        opens
        empty={<Empty icon={Zap} title="No billers yet" detail="Add each one that your provider can pay." />}
      />
    </ConsoleScreen>
  );
}

export const billersPage: ConsolePage = {
  slug: 'billers',
  label: 'Billers',
  icon: Zap,
  place: 'admin',
  Page: Billers,
};

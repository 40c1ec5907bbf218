import type { Biller } from '@faaji/contract/api/bills';
import { billerName } from '@faaji/contract/bills';
import { formatNaira } from '@faaji/contract/money';
import { plural } from '@faaji/contract/words';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Zap from 'lucide-react-native/icons/zap';
import { usePages } from '../../../api/client';
import { ConsoleScreen } from '../../../core/console/console-screen';
import type { ConsolePage } from '../../../core/console/pages';
import { Panel } from '../../../core/console/panel';
import { Table, type TableColumn, TwoLines } from '../../../core/console/table';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { Empty } from '../../../ui/states';
import { showToast } from '../../../ui/toast';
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
    cell: ({ onSale }) => <Badge tone={onSale ? 'good' : 'muted'} label={onSale ? 'On sale' : 'Withdrawn'} />,
  },
];

const show = (open?: string) => router.setParams({ open });

function onSaved() {
  showToast({ title: 'Biller saved' });
  show();
}

function Billers() {
  const { open } = useLocalSearchParams<{ open?: string }>();
  const billers = usePages('GET /admin/billers', {});
  const biller = billers.data?.find(({ id }) => id === open);
  return (
    <ConsoleScreen
      title="Billers"
      subtitle="Who customers can pay for electricity and internet"
      actions={
        <Button
          compact
          variant={open ? 'plain' : 'main'}
          icon={Plus}
          label="Add biller"
          onPress={() => show('new')}
        />
      }
      panel={
        (biller || open === 'new') && (
          <Panel key={open} title={biller ? billerName(biller) : 'New biller'} onClose={() => show()}>
            {biller?.service === 'internet' && <Plans biller={biller} />}
            <BillerForm biller={biller} onSaved={onSaved} />
          </Panel>
        )
      }
    >
      <Table
        query={billers}
        columns={COLUMNS}
        openId={open}
        onOpen={({ id }) => show(id)}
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

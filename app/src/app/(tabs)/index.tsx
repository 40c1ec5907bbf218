import { customerPart } from '../../bundles';
import { RecentActivity } from '../../features/activity/recent-activity';
import { Greeting } from '../../features/home/greeting';
import { ServiceTiles } from '../../features/home/service-tiles';
import { NextTicket } from '../../features/tickets/next-ticket';
import { BalanceCard } from '../../features/wallet/balance-card';
import { Screen } from '../../ui/screen';

const Restrictions = customerPart('Restrictions');

export default function Home() {
  return (
    <Screen tab>
      <Greeting />
      <BalanceCard />
      <Restrictions />
      <NextTicket />
      <ServiceTiles />
      <RecentActivity />
    </Screen>
  );
}

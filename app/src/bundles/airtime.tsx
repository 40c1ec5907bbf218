import { AirtimeScreen } from '../features/airtime/airtime-screen';
import { RulesLink } from '../features/airtime/rules/rules-link';
import { useLine } from '../features/airtime/use-line';
import { DataPlans } from '../features/data/data-plans';

export function AirtimeRoute() {
  const line = useLine();
  return (
    <AirtimeScreen line={line} plans={<DataPlans network={line.network} checkLine={line.check} />}>
      <RulesLink />
    </AirtimeScreen>
  );
}

import { AirtimeScreen } from '../../features/airtime/airtime-screen';
import { RulesLink } from '../../features/airtime/rules/rules-link';
import { useLine } from '../../features/airtime/use-line';

export default function Airtime() {
  const line = useLine();
  return (
    <AirtimeScreen line={line}>
      <RulesLink />
    </AirtimeScreen>
  );
}

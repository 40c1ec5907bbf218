import { useApi } from '../../api/client';
import { Amount } from '../../ui/amount';
import { Screen } from '../../ui/screen';
import { Loaded } from '../../ui/states';

export function HomeScreen() {
  const wallet = useApi('GET /wallet', {});
  return (
    <Screen tab title="Home">
      <Loaded query={wallet}>{({ balanceKobo }) => <Amount variant="display" kobo={balanceKobo} />}</Loaded>
    </Screen>
  );
}

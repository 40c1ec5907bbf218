import { useLocalSearchParams } from 'expo-router';
import { BillsScreen } from '../../features/bills/bills-screen';
import { TokenScreen } from '../../features/bills/token-screen';
import { TokensScreen } from '../../features/bills/tokens';

// One route is one file on the web, so a token still opens after the network has gone.
export default function BillsRoute() {
  const { token } = useLocalSearchParams<{ token?: string }>();
  if (!token) return <BillsScreen />;
  return token === 'all' ? <TokensScreen /> : <TokenScreen id={token} />;
}

import { useLocalSearchParams } from 'expo-router';
import { BillsScreen } from './bills-screen';
import { TokenScreen } from './token-screen';
import { TokensScreen } from './tokens';

export function BillsRoute() {
  const { token } = useLocalSearchParams<{ token?: string }>();
  if (!token) return <BillsScreen />;
  return token === 'all' ? <TokensScreen /> : <TokenScreen id={token} />;
}

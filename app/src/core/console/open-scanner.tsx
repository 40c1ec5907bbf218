import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { Button } from '../../ui/button';
import { useWorkplace } from './pages';

export function OpenScanner() {
  const { id } = useWorkplace();
  return (
    <Button
      compact
      variant="main"
      icon={ScanLine}
      label="Open scanner"
      onPress={() => router.push(`/merchant/${id}/door`)}
    />
  );
}

import { useLocalSearchParams } from 'expo-router';
import { DoorScreen } from './door-screen';

export function DoorRoute() {
  const { storeId } = useLocalSearchParams<{ storeId: string }>();
  return <DoorScreen key={storeId} storeId={storeId} />;
}

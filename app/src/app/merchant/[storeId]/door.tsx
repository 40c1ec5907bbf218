import { useLocalSearchParams } from 'expo-router';
import { DoorScreen } from '../../../features/door/door-screen';

export default function DoorRoute() {
  const { storeId } = useLocalSearchParams<{ storeId: string }>();
  return <DoorScreen key={storeId} storeId={storeId} />;
}

import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { Screen } from '../ui/screen';
import { Empty } from '../ui/states';

export default function NotFound() {
  return (
    <Screen title="Not found">
      <Empty
        icon={Compass}
        title="That link leads nowhere"
        action={{ label: 'Go to Home', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}

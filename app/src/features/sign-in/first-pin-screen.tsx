import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { api } from '../../api/client';
import { NewPin } from '../../core/new-pin';
import { signOut, useSession } from '../../core/session';
import { Screen } from '../../ui/screen';
import { Empty } from '../../ui/states';

// Asking afterwards also covers a PIN that was set though the reply was lost.
const savePin = (pin: string) =>
  api('PUT /me/pin', { body: { pin } }).finally(async () =>
    useSession.setState({ me: await api('GET /me', {}) }),
  );

export const FirstPinScreen = () => (
  <Screen title="Set your PIN" onClose={() => void signOut()}>
    <Empty
      icon={LockKeyhole}
      title="It guards your money"
      detail="You will enter it for every payment. Nobody from our team will ever ask for it."
    />
    <NewPin save={savePin} />
  </Screen>
);

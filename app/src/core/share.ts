import { setStringAsync } from 'expo-clipboard';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { offerText } from '../device/share';
import { showToast } from '../ui/toast';

/** `name` says what the text is, such as `Token`. */
export async function copy(name: string, text: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  showToast(
    copied ? { title: `${name} copied` } : { icon: TriangleAlert, title: 'That could not be copied' },
  );
}

/** Opens the share sheet, or copies the text on a device without one. */
export async function share(name: string, text: string): Promise<void> {
  if (!(await offerText(text))) await copy(name, text);
}

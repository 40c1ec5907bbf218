import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Linking } from 'react-native';
import { MenuItem } from '../ui/menu-item';
import { useMe } from './session';
import { copy } from './share';

/** The operator's number, mailbox or page. A device with no app for it copies it. */
export function ContactSupport({ title = 'Contact support' }: { title?: string }) {
  const { label, url } = useMe().support;
  return (
    <MenuItem
      icon={LifeBuoy}
      title={title}
      subtitle={label}
      onPress={() => void Linking.openURL(url).catch(() => copy(label, label))}
    />
  );
}

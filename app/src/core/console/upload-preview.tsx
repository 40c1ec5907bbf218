import Play from 'lucide-react-native/icons/play';
import { Linking } from 'react-native';
import { serverUrl } from '../../api/address';
import { Picture } from '../../ui/picture';
import { Touchable } from '../../ui/touchable';

/** Plays an uploaded video or recording in the device's own player, leaving the form as it is. */
export const UploadPreview = ({ label, url, size }: { label: string; url: string; size: number }) => (
  <Touchable aria-label={`Play ${label.toLowerCase()}`} onPress={() => void Linking.openURL(serverUrl(url))}>
    <Picture url={null} width={size} height={size} placeholder={Play} />
  </Touchable>
);

import Camera from 'lucide-react-native/icons/camera';
import { Linking } from 'react-native';
import type { CameraAccess } from '../../device/camera-access';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';

type Reason = Exclude<CameraAccess, 'granted'> | 'failed';

const WORDS: Record<Reason, { detail: string; action: string }> = {
  unasked: { detail: 'The camera reads QR codes and records nothing.', action: 'Turn on the camera' },
  refused: { detail: 'Scanning needs the camera. Allow it, or type the code.', action: 'Allow the camera' },
  offInSettings: {
    detail: 'The camera is off for this app. Turn it on in Settings, or type the code.',
    action: 'Open Settings',
  },
  offInBrowser: {
    detail: 'The camera is blocked or missing. Allow it in your browser’s site settings, or type the code.',
    action: 'Try the camera again',
  },
  failed: {
    detail: 'The scanner didn’t start. Check your connection and close other camera apps, or type the code.',
    action: 'Try the camera again',
  },
};

export const NoCamera = ({ reason, onRetry }: { reason: Reason; onRetry: () => unknown }) => (
  <Column gap={12} padding={16} align="center">
    <Text variant="small" colour="muted" align="center">
      {WORDS[reason].detail}
    </Text>
    <Button
      compact
      variant={reason === 'unasked' ? 'main' : 'plain'}
      icon={Camera}
      label={WORDS[reason].action}
      onPress={reason === 'offInSettings' ? () => Linking.openSettings() : onRetry}
    />
  </Column>
);

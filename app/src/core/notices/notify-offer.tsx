import BellRing from 'lucide-react-native/icons/bell-ring';
import { Linking } from 'react-native';
import { Button } from '../../ui/button';
import { IconDisc } from '../../ui/icon';
import { Card, Row, Words } from '../../ui/layout';
import { Text } from '../../ui/text';
import { askToNotify, useNotificationAccess } from './access';

const STILL_HERE = 'Notices still show inside the app.';

/** Offers notifications where they are of use. `reason` says what for; the device asks only after a tap. */
export function NotifyOffer({ reason }: { reason: string }) {
  const { access } = useNotificationAccess();
  if (!access || access === 'granted' || access === 'unsupported') return null;
  const words = {
    unasked: reason,
    refused: `Notifications are off. ${STILL_HERE}`,
    offInSettings: `Notifications are off in Settings. ${STILL_HERE}`,
    offInBrowser: `Notifications are blocked in this browser’s site settings. ${STILL_HERE}`,
  };
  return (
    <Card padding={12}>
      <Row wrap gap={12} justify="flex-end">
        <IconDisc glyph={BellRing} tone={access === 'unasked' ? 'link' : 'muted'} />
        <Words>
          <Text variant="small" aria-live="polite">
            {words[access]}
          </Text>
        </Words>
        {(access === 'unasked' || access === 'refused') && (
          <Button
            compact
            variant="link"
            label="Turn on"
            aria-label="Turn on notifications"
            onPress={askToNotify}
          />
        )}
        {access === 'offInSettings' && (
          <Button compact variant="link" label="Settings" onPress={() => Linking.openSettings()} />
        )}
      </Row>
    </Card>
  );
}

import { EXPORT_FILE_NAME } from '@faaji/contract/words';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useOfflineReason } from '../../api/connection';
import { useDownload } from '../../api/download';
import { Button } from '../../ui/button';
import { Failure } from '../../ui/callout';
import { MenuItem } from '../../ui/menu-item';
import { ItemCard, Section } from '../../ui/rows';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

export function YourData() {
  const [exporting, setExporting] = useState(false);
  return (
    <Section title="Your data">
      <ItemCard>
        <MenuItem
          icon={Download}
          title="Export your data"
          subtitle="All of it, in one file"
          onPress={() => setExporting(true)}
        />
        <MenuItem
          icon={UserX}
          tone="bad"
          title="Close account"
          subtitle="Erase your personal details"
          onPress={() => router.push('/account/close')}
        />
      </ItemCard>
      {exporting && <ExportSheet onClose={() => setExporting(false)} />}
    </Section>
  );
}

function ExportSheet({ onClose }: { onClose: () => void }) {
  const download = useDownload('GET /me/export');
  return (
    <Sheet title="Export your data" onClose={onClose}>
      <Text colour="muted">
        One JSON file with your details, payments, tickets, orders and all that you have saved. It holds no
        PIN, QR code or meter token, but keep it private.
      </Text>
      <Failure error={download.error} />
      <Button
        variant="main"
        icon={Download}
        label="Download"
        busy={download.isPending}
        disabledBecause={useOfflineReason()}
        onPress={() => download.mutate({ fileName: EXPORT_FILE_NAME }, { onSuccess: onClose })}
      />
    </Sheet>
  );
}

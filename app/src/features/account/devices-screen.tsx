import type { Device } from '@faaji/contract/api/account';
import { formatWhen } from '@faaji/contract/time';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useChange, usePages } from '../../api/client';
import { useNow } from '../../api/clock';
import { useOfflineReason } from '../../api/connection';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Callout, Failure } from '../../ui/callout';
import { IconDisc } from '../../ui/icon';
import { PagedList } from '../../ui/paged-list';
import { Item } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { showToast } from '../../ui/toast';

export function DevicesScreen() {
  const devices = usePages('GET /me/devices', {});
  const now = useNow();
  const offlineReason = useOfflineReason();
  const endingOne = useChange('DELETE /me/devices/:id', () =>
    showToast({ title: 'That device is signed out' }),
  );
  const endingAll = useChange('DELETE /me/devices', () =>
    showToast({ title: 'Every other device is signed out' }),
  );

  const row = ({ id, name, current, refreshedAt }: Device) => (
    <Item
      title={name}
      subtitle={current ? 'In use now' : `Last used\n${formatWhen(refreshedAt, now)}`}
      before={<IconDisc glyph={Smartphone} tone={current ? 'good' : 'muted'} />}
      after={
        current ? (
          <Badge tone="good" label="This device" />
        ) : (
          <Button
            compact
            variant="link"
            label="Sign out"
            aria-label={`Sign out ${name}`}
            busy={endingOne.isPending && endingOne.variables.params.id === id}
            onPress={() => endingOne.mutate({ params: { id } })}
          />
        )
      }
    />
  );

  return (
    <Screen
      title="Devices"
      scroll={false}
      footer={
        devices.data?.some(({ current }) => !current) && (
          <>
            <Failure error={endingOne.error ?? endingAll.error} />
            <Button
              variant="danger"
              icon={LogOut}
              label="Sign out all other devices"
              busy={endingAll.isPending}
              disabledBecause={offlineReason}
              onPress={() => endingAll.mutate({})}
            />
          </>
        )
      }
    >
      <PagedList
        joined
        query={devices}
        header={
          <Callout>Lost a phone, or see one that isn’t yours? Sign it out, then change your PIN.</Callout>
        }
        renderItem={row}
        empty={null}
      />
    </Screen>
  );
}

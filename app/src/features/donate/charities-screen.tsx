import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import { usePages } from '../../api/client';
import { useMe } from '../../core/session';
import { SwitchedOffScreen } from '../../core/switched-off';
import { BannerCard } from '../../ui/banner';
import { Column } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { Empty } from '../../ui/states';
import { Text } from '../../ui/text';

export function CharitiesScreen() {
  const charities = usePages('GET /stores', { query: { kind: 'charity' } });
  const empty = (
    <Empty
      icon={Heart}
      title="No charities yet"
      detail="They will be listed here as they join."
      action={{ label: 'Check again', onPress: charities.refetch }}
    />
  );
  if (useMe().switchedOff.includes('donate')) return <SwitchedOffScreen kind="donate" />;
  return (
    <Screen title="Donate" scroll={false}>
      <PagedList
        query={charities}
        empty={empty}
        renderItem={({ id, name, about, imageUrl }) => (
          <BannerCard imageUrl={imageUrl} placeholder={Heart} onPress={() => router.push(`/donate/${id}`)}>
            <Column>
              <Text strong>{name}</Text>
              <Text variant="small" colour="muted" numberOfLines={2}>
                {about}
              </Text>
            </Column>
          </BannerCard>
        )}
      />
    </Screen>
  );
}

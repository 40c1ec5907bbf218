import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { IconButton } from '../../ui/button';
import { Column } from '../../ui/layout';
import { useColours } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { useUnreadNotice } from './unread';

export function NoticeBell() {
  const { bad, canvas } = useColours();
  const unread = useUnreadNotice();
  return (
    <Column>
      <IconButton
        icon={Bell}
        label={unread ? 'Notices, some unread' : 'Notices'}
        onPress={() => router.push('/notices')}
      />
      {unread && (
        <Column
          style={{
            position: 'absolute',
            right: 0,
            width: 14,
            height: 14,
            borderRadius: radius.round,
            borderWidth: 2,
            borderColor: canvas,
            backgroundColor: bad,
            pointerEvents: 'none',
          }}
        />
      )}
    </Column>
  );
}

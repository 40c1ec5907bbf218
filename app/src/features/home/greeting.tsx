import { inLagos } from '@faaji/contract/time';
import { router } from 'expo-router';
import { useNow } from '../../api/clock';
import { Avatar, initialsOf } from '../../core/avatar';
import { NoticeBell } from '../../core/notices/bell';
import { useMe } from '../../core/session';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

const partOfDay = (hour: number) => (hour < 12 ? 'morning' : hour < 17 ? 'afternoon' : 'evening');

export function Greeting() {
  const { displayName } = useMe();
  const { hour } = inLagos(useNow());
  const initials = initialsOf(displayName);
  return (
    <Row>
      <Touchable
        aria-label={initials ? `Account, ${initials}` : 'Account'}
        onPress={() => router.push('/account')}
      >
        <Avatar name={displayName} />
      </Touchable>
      <Column grow>
        <Heading level={1} variant="small" colour="muted">
          Good {partOfDay(hour)}
        </Heading>
        {!!displayName && (
          <Text strong numberOfLines={1}>
            {displayName}
          </Text>
        )}
      </Column>
      {!displayName && (
        <Button compact variant="link" label="Add your name" onPress={() => router.push('/account/name')} />
      )}
      <NoticeBell />
    </Row>
  );
}

import { router } from 'expo-router';
import { SERVICES } from '../../core/services';
import { useMe } from '../../core/session';
import { Icon } from '../../ui/icon';
import { Card, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

const COLUMNS = 5;

export function ServiceTiles() {
  const { switchedOff } = useMe();
  return (
    <Row wrap gap={0} align="flex-start" style={{ rowGap: 12, marginHorizontal: -8 }}>
      {Object.entries(SERVICES).map(
        ([kind, { label, icon, href }]) =>
          href &&
          !switchedOff.includes(kind) && (
            <Touchable
              key={label}
              onPress={() => router.push(href)}
              style={{ width: `${100 / COLUMNS}%`, gap: 4, alignItems: 'center' }}
            >
              <Card>
                <Icon glyph={icon} size={24} colour="link" />
              </Card>
              <Text variant="caption" strong align="center" maxFontSizeMultiplier={1.4}>
                {label}
              </Text>
            </Touchable>
          ),
      )}
    </Row>
  );
}

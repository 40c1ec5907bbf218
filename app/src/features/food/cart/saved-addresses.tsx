import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useChange } from '../../../api/client';
import { Button } from '../../../ui/button';
import { Failure } from '../../../ui/callout';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';

export interface Address {
  id: string;
  address: string;
}

interface Props {
  saved: Address[];
  chosen: string;
  onChoose: (address: string) => void;
}

export function SavedAddresses({ saved, chosen, onChoose }: Props) {
  const forget = useChange('DELETE /addresses/:id');
  if (saved.length === 0) return null;
  return (
    <Column>
      <Text variant="small" strong>
        Saved addresses
      </Text>
      {saved.map(({ id, address }) => {
        const selected = address === chosen;
        return (
          <Row key={id}>
            <Touchable
              aria-pressed={selected}
              accessibilityState={{ selected }}
              onPress={() => onChoose(address)}
              style={{ flex: 1 }}
            >
              <Row>
                <Icon glyph={selected ? CircleCheck : MapPin} colour={selected ? 'link' : 'muted'} />
                <Text variant="small" strong={selected} numberOfLines={2} grow>
                  {address}
                </Text>
              </Row>
            </Touchable>
            <Button
              compact
              variant="link"
              label="Forget"
              aria-label={`Forget ${address}`}
              onPress={() => forget.mutate({ params: { id } })}
            />
          </Row>
        );
      })}
      <Failure error={forget.error} />
    </Column>
  );
}

import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { Button } from '../../../ui/button';
import { Card, Column, Row } from '../../../ui/layout';
import { useColumnWidth } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { useColours } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';
import { copy, share } from '../../share';
import { inFours } from './words';

/** From this width up, twenty digits fit one line at heading size. */
const ROOMY_WIDTH = 380;

export function Tokens({ tokens }: { tokens: string[] }) {
  const { sunken } = useColours();
  const variant = useColumnWidth() < ROOMY_WIDTH ? 'subheading' : 'heading';
  const several = tokens.length > 1;
  const name = several ? 'Tokens' : 'Token';
  const text = tokens.map(inFours).join('\n');
  return (
    <Card>
      <Text variant="small" strong>
        {several ? 'Your tokens. Enter them in this order.' : 'Your token'}
      </Text>
      {tokens.map((token) => (
        <Column
          key={token}
          style={{ paddingVertical: 16, borderRadius: radius.control, backgroundColor: sunken }}
        >
          <Text variant={variant} align="center" selectable>
            {inFours(token)}
          </Text>
        </Column>
      ))}
      <Row>
        <Button grow variant="main" icon={Copy} label="Copy" onPress={() => copy(name, text)} />
        <Button grow icon={Share} label="Share" onPress={() => share(name, text)} />
      </Row>
    </Card>
  );
}

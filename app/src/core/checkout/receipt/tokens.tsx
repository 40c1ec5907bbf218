import type { Payment } from '@faaji/contract/api/payments';
import { UNITS_LABEL } from '@faaji/contract/bills';
import { inFours } from '@faaji/contract/short-codes';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import Zap from 'lucide-react-native/icons/zap';
import { useEffect } from 'react';
import { pagesQuery, queryClient } from '../../../api/client';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { Card, Column, Row, Words } from '../../../ui/layout';
import { useColumnWidth } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { useColours } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';
import { TOKEN_LIST } from '../../offline/kept';
import { copy, share } from '../../share';

/** From this width up, twenty digits fit one line at heading size. */
const ROOMY_WIDTH = 380;

export const spellToken = (token: string): string => inFours(token.replace(/[\s-]/g, ''));

export function Tokens({ tokens, facts }: Pick<Payment, 'tokens' | 'facts'>) {
  const { sunken } = useColours();
  const variant = useColumnWidth() < ROOMY_WIDTH ? 'subheading' : 'heading';
  // A token that has been seen once must be on the Bills screen when the network is gone.
  useEffect(() => void queryClient.prefetchInfiniteQuery(pagesQuery(...TOKEN_LIST)), []);

  const several = tokens.length > 1;
  const name = several ? 'Tokens' : 'Token';
  const units = facts.find(({ label }) => label === UNITS_LABEL)?.value;
  const digits = tokens.map(spellToken).join('\n');
  const message = [`${name}:`, digits, ...facts.map(({ label, value }) => `${label}: ${value}`)].join('\n');
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="small" strong>
          {several ? `Your ${tokens.length} meter tokens` : 'Your meter token'}
        </Text>
        {units ? <Badge icon={Zap} label={units} /> : null}
      </Row>
      {tokens.map((token, index) => (
        <Column
          key={token}
          style={{ paddingVertical: several ? 8 : 16, borderRadius: radius.control, backgroundColor: sunken }}
        >
          {several && (
            <Text variant="caption" colour="muted" align="center">
              Token {index + 1}
            </Text>
          )}
          <Text variant={variant} align="center" selectable>
            {spellToken(token)}
          </Text>
        </Column>
      ))}
      <Text variant="small" colour="muted">
        {several
          ? 'Type them on your meter in this order, and press Enter after each.'
          : 'Type all 20 digits on your meter, then Enter.'}
      </Text>
      <Row wrap>
        <Words>
          <Button variant="main" icon={Copy} label="Copy" onPress={() => copy(name, digits)} />
        </Words>
        <Words>
          <Button icon={Share} label="Share" onPress={() => share(name, message)} />
        </Words>
      </Row>
    </Card>
  );
}

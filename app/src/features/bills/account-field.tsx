import type { Biller } from '@faaji/contract/api/bills';
import { accountWord, parseAccountNumber } from '@faaji/contract/bills';
import Check from 'lucide-react-native/icons/check';
import { hasCode } from '../../api/errors';
import { Callout } from '../../ui/callout';
import { Field } from '../../ui/field';
import { bind, checkedBy } from '../../ui/form';
import { IconDisc } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColours } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import type { Account } from './use-account';

export function AccountField({ biller, account }: { biller: Biller; account: Account }) {
  const { form, holder, refusal } = account;
  const backgroundColor = useColours().goodSoft;
  const unknown = hasCode(refusal, 'unknown_account');
  return (
    <Column gap={8}>
      <form.Field name="number" validators={checkedBy(parseAccountNumber)}>
        {(field) => (
          <Field
            {...bind(field)}
            {...(unknown && { error: refusal?.message })}
            label={`${accountWord(biller.service)} number`}
            hint={holder || refusal ? undefined : 'We show you the name on it before you pay.'}
            inputMode="numeric"
            autoComplete="off"
          />
        )}
      </form.Field>
      {refusal && !unknown && <Callout tone="wait">{refusal.message}</Callout>}
      {holder && (
        <Row role="status" gap={12} padding={12} style={{ borderRadius: radius.control, backgroundColor }}>
          <IconDisc solid glyph={Check} tone="good" size={32} />
          <Column grow>
            <Text strong>{holder.customerName}</Text>
            <Text variant="small" colour="muted">
              Not the name you expect? Check the number before you pay.
            </Text>
          </Column>
        </Row>
      )}
    </Column>
  );
}

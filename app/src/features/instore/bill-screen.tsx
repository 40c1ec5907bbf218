import type { Store } from '@faaji/contract/api/stores';
import { parseStoreBill } from '@faaji/contract/instore';
import { afterDiscount, formatNaira } from '@faaji/contract/money';
import { valueOf } from '@faaji/contract/parsed';
import { useForm } from '@tanstack/react-form';
import { router, useLocalSearchParams } from 'expo-router';
import StoreIcon from 'lucide-react-native/icons/store';
import { useApi } from '../../api/client';
import { hasCode } from '../../api/errors';
import { checkOut } from '../../core/checkout/check-out';
import { CheckoutButton } from '../../core/checkout/checkout-button';
import { Amount } from '../../ui/amount';
import { AmountField } from '../../ui/fields';
import { bind, checkedBy } from '../../ui/form';
import { Card, Column, Divider, Row } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { Fact } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { Empty, Loaded } from '../../ui/states';
import { Heading, Text } from '../../ui/text';
import { Discount } from './discount';

const TITLE = 'Pay in store';

export function BillScreen() {
  const { code } = useLocalSearchParams<{ code: string }>();
  const store = useApi('GET /instore/store', { query: { code } });
  const unknown = hasCode(store.error, 'not_found', 'invalid_request');
  if (store.data && !unknown) return <BillForm store={store.data} storeCode={code} />;
  return (
    <Screen title={TITLE}>
      {unknown ? (
        <Empty
          icon={StoreIcon}
          title="We can’t find that store"
          detail={store.error?.message}
          action={{ label: 'Try another code', onPress: () => router.dismissTo('/instore') }}
        />
      ) : (
        <Loaded query={store} skeleton={[104, 96, 108]}>
          {() => null}
        </Loaded>
      )}
    </Screen>
  );
}

function BillForm({ store, storeCode }: { store: Store; storeCode: string }) {
  const parseBill = (typed: string) => parseStoreBill(typed, store.discountPct);
  const form = useForm({
    defaultValues: { bill: '' },
    onSubmit: ({ value }) =>
      checkOut({ kind: 'instore', storeCode, amountKobo: valueOf(parseBill(value.bill)) }),
  });
  return (
    <Screen title={TITLE} footer={<CheckoutButton onPress={() => form.handleSubmit()} />}>
      <StoreCard store={store} />
      <form.Field name="bill" validators={checkedBy(parseBill)}>
        {(field) => (
          <>
            <AmountField
              {...bind(field)}
              autoFocus
              label="Bill amount"
              hint="As the till shows it, before any discount."
            />
            <Total billKobo={parseBill(field.state.value).value ?? 0} discountPct={store.discountPct} />
          </>
        )}
      </form.Field>
    </Screen>
  );
}

const StoreCard = ({ store: { name, area, city, imageUrl, discountPct } }: { store: Store }) => (
  <Card padding={12}>
    <Row gap={12}>
      <Picture url={imageUrl} width={104} height={80} placeholder={StoreIcon} />
      <Column grow gap={4} align="flex-start">
        <Heading>{name}</Heading>
        <Text variant="small" colour="muted">
          {area}, {city}
        </Text>
        <Discount pct={discountPct} />
      </Column>
    </Row>
  </Card>
);

function Total({ billKobo, discountPct }: { billKobo: number; discountPct: number }) {
  const totalKobo = afterDiscount(billKobo, discountPct);
  return (
    <Card role="group" aria-label="What you pay" aria-live="polite" gap={8}>
      {discountPct > 0 && (
        <>
          <Fact label={`You save ${discountPct}%`} value={formatNaira(billKobo - totalKobo)} colour="good" />
          <Divider />
        </>
      )}
      <Row wrap justify="space-between">
        <Text strong>You pay</Text>
        <Amount variant="title" kobo={totalKobo} />
      </Row>
    </Card>
  );
}

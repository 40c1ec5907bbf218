import { DONATION_RANGE } from '@faaji/contract/donate';
import { parseNaira } from '@faaji/contract/money';
import { valueOf } from '@faaji/contract/parsed';
import { useForm } from '@tanstack/react-form';
import { useLocalSearchParams } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import { useApi } from '../../api/client';
import { checkOut } from '../../core/checkout/check-out';
import { CheckoutButton } from '../../core/checkout/checkout-button';
import { useMe } from '../../core/session';
import { SwitchedOffScreen } from '../../core/switched-off';
import { BannerCard } from '../../ui/banner';
import { AmountField } from '../../ui/fields';
import { bind, checkedBy } from '../../ui/form';
import { Column } from '../../ui/layout';
import { Section } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { Heading, Text } from '../../ui/text';

const QUICK_NAIRA = [500, 1000, 2000, 5000];

const parseGift = (typed: string) => parseNaira(typed, DONATION_RANGE);

export function CharityScreen() {
  const { storeId } = useLocalSearchParams<{ storeId: string }>();
  const charity = useApi('GET /stores/:storeId', { params: { storeId } });
  const form = useForm({
    defaultValues: { amount: '' },
    onSubmit: ({ value }) =>
      checkOut({ kind: 'donate', storeId, amountKobo: valueOf(parseGift(value.amount)) }),
  });

  if (useMe().switchedOff.includes('donate')) return <SwitchedOffScreen kind="donate" />;
  return (
    <Screen title="Donate" footer={charity.data && <CheckoutButton onPress={() => form.handleSubmit()} />}>
      <Loaded query={charity} skeleton={[260, 120, 72]}>
        {({ name, area, city, about, imageUrl }) => (
          <>
            <BannerCard imageUrl={imageUrl} placeholder={Heart}>
              <Column>
                <Heading variant="heading">{name}</Heading>
                <Text variant="small" colour="muted">
                  {area}, {city}
                </Text>
              </Column>
            </BannerCard>
            <form.Field name="amount" validators={checkedBy(parseGift)}>
              {(field) => <AmountField {...bind(field)} range={DONATION_RANGE} quickNaira={QUICK_NAIRA} />}
            </form.Field>
            {about ? (
              <Section title="What your gift does">
                <Text colour="muted">{about}</Text>
              </Section>
            ) : null}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

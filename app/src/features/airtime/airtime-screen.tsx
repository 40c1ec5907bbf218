import { valueOf } from '@faaji/contract/parsed';
import { useForm } from '@tanstack/react-form';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { checkOut } from '../../core/checkout/check-out';
import { CheckoutButton } from '../../core/checkout/checkout-button';
import { Segments } from '../../ui/choice';
import { bind, checkedBy } from '../../ui/form';
import { Screen } from '../../ui/screen';
import { AirtimeAmount, parseAirtime } from './amount';
import { LineFields } from './line-fields';
import type { LineInput } from './use-line';

const PRODUCTS = ['Airtime', 'Data'] as const;

interface Props {
  line: LineInput;
  /** Takes the amount's place when data is chosen. */
  plans: ReactNode;
}

/** The route owns `line`, so that the plans it hands in can serve the same number. */
export function AirtimeScreen({ line, plans, children }: PropsWithChildren<Props>) {
  const [product, setProduct] = useState<(typeof PRODUCTS)[number]>('Airtime');
  const form = useForm({
    defaultValues: { amount: '' },
    async onSubmit({ value }) {
      const checked = await line.check();
      if (!checked) return;
      checkOut({ kind: 'airtime', ...checked, amountKobo: valueOf(parseAirtime(value.amount)) });
    },
    onSubmitInvalid: () => void line.check(),
  });

  return (
    <Screen
      title="Airtime and data"
      footer={product === 'Airtime' && <CheckoutButton onPress={() => form.handleSubmit()} />}
    >
      <Segments label="Buy" options={PRODUCTS} value={product} onChange={setProduct} />
      <LineFields line={line} />
      {product === 'Data' ? (
        plans
      ) : (
        <>
          <form.Field name="amount" validators={checkedBy(parseAirtime)}>
            {(field) => <AirtimeAmount {...bind(field)} />}
          </form.Field>
          {children}
        </>
      )}
    </Screen>
  );
}

import type { Rewards } from '@faaji/contract/api/rewards';
import { formatCount, formatNaira } from '@faaji/contract/money';
import { valueOf } from '@faaji/contract/parsed';
import { parsePoints, redeemablePoints, REDEMPTION_STEP } from '@faaji/contract/rewards';
import { plural } from '@faaji/contract/words';
import { useForm, useStore } from '@tanstack/react-form';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useChange } from '../../api/client';
import { useOfflineReason } from '../../api/connection';
import { isUncertain } from '../../api/errors';
import { Button } from '../../ui/button';
import { Callout, Failure } from '../../ui/callout';
import { Chip } from '../../ui/chip';
import { Field } from '../../ui/field';
import { bind, checkedBy } from '../../ui/form';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { showToast } from '../../ui/toast';

const QUICK_POINTS = [1, 5, 10].map((steps) => steps * REDEMPTION_STEP);

export function RedeemSheet({ points, pointKobo, onClose }: Rewards & { onClose: () => void }) {
  const most = redeemablePoints(points);
  const offline = useOfflineReason();
  // One id for as long as the sheet is open, so that trying again after a lost reply redeems once.
  const [id] = useState(randomUUID);
  const [defaultValues] = useState({ points: formatCount(most) });
  const redeeming = useChange('POST /redemptions', ({ amountKobo }) => {
    showToast({ title: `${formatNaira(amountKobo)} added to your wallet` });
    onClose();
  });
  const form = useForm({
    defaultValues,
    onSubmit: ({ value }) => redeeming.mutate({ body: { id, points: valueOf(parsePoints(value.points)) } }),
  });
  const chosen = useStore(form.store, ({ values }) => parsePoints(values.points).value);

  return (
    <Sheet title="Redeem points" onClose={onClose}>
      <form.Field name="points" validators={checkedBy(parsePoints)}>
        {(field) => (
          <>
            <Field
              {...bind(field)}
              label="Points to redeem"
              hint={`You have ${plural(points, 'point')}. Redeem them in ${REDEMPTION_STEP}s.`}
              inputMode="numeric"
            />
            <Row wrap>
              {[...QUICK_POINTS.filter((count) => count < most), most].filter(Boolean).map((count) => (
                <Chip
                  key={count}
                  label={formatCount(count)}
                  selected={count === chosen}
                  onPress={() => field.handleChange(formatCount(count))}
                />
              ))}
            </Row>
          </>
        )}
      </form.Field>
      {isUncertain(redeeming.error) ? (
        <Callout tone="wait">
          We did not hear back. Try again: these points can only be redeemed once.
        </Callout>
      ) : (
        <Failure error={redeeming.error} />
      )}
      <Button
        variant="main"
        label={chosen ? `Redeem for ${formatNaira(chosen * pointKobo)}` : 'Redeem'}
        busy={redeeming.isPending}
        disabledBecause={offline}
        onPress={() => form.handleSubmit()}
      />
    </Sheet>
  );
}

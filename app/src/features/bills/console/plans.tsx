import type { Biller } from '@faaji/contract/api/bills';
import type { Plan } from '@faaji/contract/api/plans';
import { formatNaira } from '@faaji/contract/money';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useChange } from '../../../api/client';
import { Panel } from '../../../core/console/panel';
import { PlanForm } from '../../../core/console/plan-form';
import { afterSaving } from '../../../core/console/save-button';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { Icon } from '../../../ui/icon';
import { Item, ItemCard, Section } from '../../../ui/rows';

export function Plans({ biller }: { biller: Biller }) {
  const [open, setOpen] = useState<{ plan?: Plan }>();
  return (
    <Section
      title="Plans"
      action={<Button compact variant="link" icon={Plus} label="Add plan" onPress={() => setOpen({})} />}
    >
      <ItemCard>
        {biller.plans.length === 0 && (
          <Item title="No plans yet" subtitle="Add one, so that customers can pay." />
        )}
        {biller.plans.map((plan) => (
          <Item
            key={plan.id}
            title={plan.name}
            subtitle={`${formatNaira(plan.priceKobo)} · ${plan.code}`}
            after={
              plan.onSale ? (
                <Icon glyph={Pencil} size={16} colour="muted" />
              ) : (
                <Badge tone="muted" label="Withdrawn" />
              )
            }
            onPress={() => setOpen({ plan })}
          />
        ))}
      </ItemCard>
      {open && <PlanPanel billerId={biller.id} plan={open.plan} onClose={() => setOpen(undefined)} />}
    </Section>
  );
}

function PlanPanel({ billerId, plan, onClose }: { billerId: string; plan?: Plan; onClose: () => void }) {
  const onSaved = afterSaving('Plan saved', onClose);
  const adding = useChange('POST /admin/billers/:id/plans', onSaved);
  const editing = useChange('PUT /admin/plans/:id', onSaved);
  const saving = plan ? editing : adding;
  return (
    <Panel over title={plan ? 'Edit plan' : 'New plan'} onClose={onClose}>
      <PlanForm
        plan={plan}
        saving={saving}
        onSave={(body) => saving.mutate({ params: { id: plan?.id ?? billerId }, body })}
      />
    </Panel>
  );
}

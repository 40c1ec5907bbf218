import type { AirtimeRule } from '@faaji/contract/api/airtime';
import { router } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useChange } from '../../../api/client';
import { Button, IconButton } from '../../../ui/button';
import { Failure } from '../../../ui/callout';
import { Row } from '../../../ui/layout';
import { ConfirmSheet } from '../../../ui/sheet';
import { showToast } from '../../../ui/toast';
import { MandateSheet } from './mandate-sheet';
import { keepRule } from './use-rule';
import { describeRecharge } from './words';

export function RuleActions({ rule }: { rule: AirtimeRule }) {
  const { id, status, nextRunAt } = rule;
  const [resuming, setResuming] = useState(false);
  const pause = useChange('POST /airtime-rules/:id/pause', keepRule);
  const resume = useChange('POST /airtime-rules/:id/resume', keepRule);
  return (
    <>
      <Failure error={pause.error} />
      <Row>
        <Button
          grow
          compact
          icon={Pencil}
          label="Edit"
          onPress={() => router.push(`/airtime/rules/${id}/edit`)}
        />
        {status !== 'paused' && (
          <Button
            grow
            compact
            icon={Pause}
            label="Pause"
            busy={pause.isPending}
            onPress={() => pause.mutate({ params: { id } })}
          />
        )}
      </Row>
      {!nextRunAt && (
        <Row>
          <Button
            grow
            variant={status === 'paused' ? 'main' : 'plain'}
            icon={Play}
            label="Resume"
            onPress={() => setResuming(true)}
          />
          {status === 'failed' && (
            <Button grow variant="main" label="Fund wallet" onPress={() => router.push('/fund')} />
          )}
        </Row>
      )}
      {resuming && (
        <MandateSheet
          rule={rule}
          label="Resume auto-recharge"
          onApprove={(pin) => resume.mutateAsync({ params: { id }, body: { pin } })}
          onClose={() => setResuming(false)}
        />
      )}
    </>
  );
}

export function DeleteRule({ rule }: { rule: AirtimeRule }) {
  const [asking, setAsking] = useState(false);
  const removal = useChange('DELETE /airtime-rules/:id', () => showToast({ title: 'Auto-recharge deleted' }));
  function leave() {
    setAsking(false);
    router.dismissTo('/airtime/rules');
  }
  return (
    <>
      <IconButton icon={Trash} label="Delete" onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title="Delete this auto-recharge?"
          detail={`We will stop sending ${describeRecharge(rule)}. Its receipts stay in Activity.`}
          confirmLabel="Delete auto-recharge"
          progress={removal}
          onConfirm={() => removal.mutate({ params: { id: rule.id } }, { onSuccess: leave })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

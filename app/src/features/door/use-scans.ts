import type { DoorShow, ScanRequest } from '@faaji/contract/api/door';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { api, queryClient } from '../../api/client';
import { isUncertain } from '../../api/errors';
import { vibrate } from '../../device/haptics';
import { VERDICTS } from './words';

const RETRIES = 2;
const RETRY_MS = 500;
/** A green screen left standing would let in the next guest, whose code was never read. */
const ADMITTED_SHOWN_MS = 15_000;

/** Checks codes at a store's door, which may be set to one show. */
export function useScans(storeId: string, show: DoorShow | undefined) {
  // A scan with no reply may have used its ticket up. Only the same id gets "admitted" for it again.
  const [unanswered] = useState(() => new Map<string, string>());
  const [lastShow, setLastShow] = useState<DoorShow>();

  const { mutate, reset, variables, data, error, isPending } = useMutation({
    mutationFn: (body: ScanRequest) => api('POST /stores/:storeId/scans', { params: { storeId }, body }),
    retry: (failures, failure) => isUncertain(failure) && failures < RETRIES,
    retryDelay: RETRY_MS,
    onSuccess({ result, ticket }, { qrCode }) {
      unanswered.delete(qrCode);
      vibrate(VERDICTS[result].tone);
      if (result !== 'admitted') return;
      setLastShow(ticket?.show);
      void queryClient.invalidateQueries({ queryKey: ['GET /stores/:storeId/headcount'] });
    },
    onError: () => vibrate('wait'),
  });

  useEffect(() => {
    const timer = data?.result === 'admitted' ? setTimeout(reset, ADMITTED_SHOWN_MS) : undefined;
    return () => clearTimeout(timer);
  }, [data, reset]);

  function check(qrCode: string, admitEarly?: boolean) {
    const scanId = unanswered.get(qrCode) ?? randomUUID();
    unanswered.set(qrCode, scanId);
    const only = show?.kind === 'event' ? { eventId: show.id } : { showtimeId: show?.id };
    mutate({ qrCode, scanId, admitEarly, ...only });
  }

  return {
    verdict: data,
    error,
    isPending,
    /** The show that this door last admitted someone to. */
    lastShow,
    check: (code: string) => check(code),
    retry: () => variables && check(variables.qrCode, variables.admitEarly),
    admitEarly: () => variables && check(variables.qrCode, true),
    clear: reset,
  };
}

export type Scans = ReturnType<typeof useScans>;

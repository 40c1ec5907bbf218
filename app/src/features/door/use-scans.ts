import type { DoorShow, ScanRequest } from '@faaji/contract/api/door';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { vibrate } from '../../device/haptics';
import { checkTicket } from './check-ticket';
import { recount } from './headcount';
import type { OfflineDoor } from './offline/offline-door';
import { rulingOn } from './words';

/** A green screen left standing would let in the next guest, whose code was never read. */
const ADMITTED_SHOWN_MS = 15_000;

/** Checks codes at a store's door, which may be set to one show. */
export function useScans(door: OfflineDoor, show: DoorShow | undefined) {
  // A scan with no reply may have used its ticket up. Only the same id gets "admitted" for it again.
  const [unanswered] = useState(() => new Map<string, string>());
  const [lastShow, setLastShow] = useState<DoorShow>();

  const { mutate, reset, variables, data, error, isPending } = useMutation({
    mutationFn: ({ insist, ...request }: ScanRequest & { insist?: boolean }) =>
      checkTicket(door, request, insist),
    onSuccess(verdict, { qrCode }) {
      const { result, ticket, listedAt } = verdict;
      if (!listedAt || result === 'admitted') unanswered.delete(qrCode);
      vibrate(rulingOn(verdict).tone);
      if (result !== 'admitted') return;
      setLastShow(ticket?.show);
      recount();
    },
    onError: () => vibrate('wait'),
  });

  useEffect(() => {
    const timer = data?.result === 'admitted' ? setTimeout(reset, ADMITTED_SHOWN_MS) : undefined;
    return () => clearTimeout(timer);
  }, [data, reset]);

  function check(qrCode: string, options?: { admitEarly?: boolean; insist?: boolean }) {
    const scanId = unanswered.get(qrCode) ?? randomUUID();
    unanswered.set(qrCode, scanId);
    const only = show?.kind === 'event' ? { eventId: show.id } : { showtimeId: show?.id };
    mutate({ qrCode, scanId, ...options, ...only });
  }

  return {
    verdict: data,
    error,
    isPending,
    /** The show that this door last admitted someone to. */
    lastShow,
    check: (code: string) => check(code),
    retry: () => variables && check(variables.qrCode, { admitEarly: variables.admitEarly, insist: true }),
    admitEarly: () => variables && check(variables.qrCode, { admitEarly: true }),
    clear: reset,
  };
}

export type Scans = ReturnType<typeof useScans>;

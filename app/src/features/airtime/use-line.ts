import { detectNetwork, type Line, type Network } from '@faaji/contract/networks';
import { formatPhone, parsePhone } from '@faaji/contract/phone';
import { useForm, useStore } from '@tanstack/react-form';
import { useApi } from '../../api/client';

const RECENT_COUNT = 10;

/** The latest numbers, and the network last used for `phone`, asked for only if they cannot say. */
function useRemembered(phone: string | undefined) {
  const latest = useApi('GET /airtime-numbers', { query: { limit: RECENT_COUNT } }).data;
  const recent = latest?.items.find((number) => number.phone === phone);
  const enabled = Boolean(phone && !recent && latest?.nextCursor);
  const older = useApi('GET /airtime-numbers', { query: { phone } }, { enabled }).data?.items[0];
  return { recents: latest?.items ?? [], remembered: (recent ?? older)?.network };
}

/** The "whose phone" half of a form, apart from what is being bought for it. `LineFields` draws it. */
export function useLine(initialPhone = '') {
  const defaultValues: { typed: string; picked: Network | undefined } = {
    typed: formatPhone(initialPhone),
    picked: undefined,
  };
  const form = useForm({ defaultValues });
  const { typed, picked } = useStore(form.store, (state) => state.values);
  const phone = parsePhone(typed).value;
  const { recents, remembered } = useRemembered(phone);
  const network = picked ?? remembered ?? detectNetwork(typed);

  /** The line to buy for; or nothing, with the reason shown beside its field. */
  async function check(): Promise<Line | undefined> {
    await form.handleSubmit();
    // A guess from the prefix is not sent, since the server may remember better.
    return phone && network ? { phone, network: picked ?? remembered } : undefined;
  }

  return { form, phone, network, remembered, recents, check };
}

export type LineInput = ReturnType<typeof useLine>;

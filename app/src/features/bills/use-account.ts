import type { SavedAccount } from '@faaji/contract/api/bills';
import { parseAccountNumber } from '@faaji/contract/bills';
import { valueOf } from '@faaji/contract/parsed';
import { useForm, useStore } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import { api } from '../../api/client';

/** The number being typed, and whose it is. A name or a refusal only ever shows beside its own number. */
export function useAccount(billerCode: string, saved: SavedAccount[], firstTyped: string) {
  const lookUp = useMutation({
    mutationFn: (accountNumber: string) =>
      api('POST /bill-look-ups', { body: { billerCode, accountNumber } }),
  });
  const form = useForm({
    defaultValues: { number: firstTyped },
    onSubmit: ({ value }) => lookUp.mutate(valueOf(parseAccountNumber(value.number))),
  });

  const number = useStore(form.store, ({ values }) => parseAccountNumber(values.number).value);
  const asked = number !== undefined && lookUp.variables === number;
  const known = saved.find(
    (account) => account.billerCode === billerCode && account.accountNumber === number,
  );
  return {
    form,
    holder: asked ? lookUp.data : known,
    refusal: asked ? lookUp.error : null,
    isChecking: asked && lookUp.isPending,
  };
}

export type Account = ReturnType<typeof useAccount>;

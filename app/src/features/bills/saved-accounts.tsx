import type { SavedAccount } from '@faaji/contract/api/bills';
import { accountWord, billerName } from '@faaji/contract/bills';
import { inFours } from '@faaji/contract/short-codes';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useChange } from '../../api/client';
import { Button, IconButton } from '../../ui/button';
import { IconDisc } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Item, ItemCard, Section } from '../../ui/rows';
import { ConfirmSheet } from '../../ui/sheet';
import { SERVICE_LOOKS } from './services';

const SHOWN_AT_FIRST = 3;

const describe = ({ service, accountNumber }: SavedAccount) =>
  `${accountWord(service).toLowerCase()} ${inFours(accountNumber)}`;

const payAgain = ({ billerCode: code, id }: SavedAccount) =>
  router.push({ pathname: '/bills/pay/[code]', params: { code, again: id } });

/** Shortcuts to what was paid for before. Until there are any, it takes no room. */
export function SavedAccounts({ saved }: { saved: UseInfiniteQueryResult<SavedAccount[]> }) {
  const { data: accounts = [], hasNextPage, fetchNextPage } = saved;
  const [expanded, setExpanded] = useState(false);
  const [unwanted, setUnwanted] = useState<SavedAccount>();
  const shown = expanded ? accounts : accounts.slice(0, SHOWN_AT_FIRST);
  if (accounts.length === 0) return null;
  return (
    <Section title="Pay again">
      <ItemCard>
        {shown.map((account) => (
          <Row key={account.id}>
            <Column grow>
              <Item
                title={account.customerName}
                subtitle={`${billerName(account)}\n${inFours(account.accountNumber)}`}
                before={<IconDisc glyph={SERVICE_LOOKS[account.service].icon} />}
                onPress={() => payAgain(account)}
              />
            </Column>
            <IconButton
              icon={Trash}
              label={`Forget ${describe(account)}`}
              onPress={() => setUnwanted(account)}
            />
          </Row>
        ))}
        {(shown.length < accounts.length || hasNextPage) && (
          <Button
            variant="link"
            label="Show more"
            onPress={() => (expanded ? fetchNextPage() : setExpanded(true))}
          />
        )}
      </ItemCard>
      {unwanted && <Forget account={unwanted} onClose={() => setUnwanted(undefined)} />}
    </Section>
  );
}

function Forget({ account, onClose }: { account: SavedAccount; onClose: () => void }) {
  const forgetting = useChange('DELETE /bill-accounts/:id', onClose);
  return (
    <ConfirmSheet
      title="Forget this number?"
      detail={`To pay for ${describe(account)} again, you will have to type it. Its receipts and tokens stay.`}
      confirmLabel="Forget it"
      progress={forgetting}
      onConfirm={() => forgetting.mutate({ params: { id: account.id } })}
      onClose={onClose}
    />
  );
}

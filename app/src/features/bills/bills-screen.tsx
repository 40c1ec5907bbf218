import type { Biller } from '@faaji/contract/api/bills';
import { BILL_SERVICES, type BillService } from '@faaji/contract/bills';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { apiQuery, queryClient, usePages } from '../../api/client';
import { TOKEN_LIST } from '../../core/offline/kept';
import { Button } from '../../ui/button';
import { Segments } from '../../ui/choice';
import { IconDisc } from '../../ui/icon';
import { CHEVRON } from '../../ui/menu-item';
import { Item, ItemCard, Section } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { Empty, Loaded, Skeleton } from '../../ui/states';
import { Text } from '../../ui/text';
import { SavedAccounts } from './saved-accounts';
import { SERVICE_LOOKS } from './services';
import { RecentTokens } from './tokens';

export function BillsScreen() {
  const saved = usePages('GET /bill-accounts', {});
  const purchases = usePages(...TOKEN_LIST);
  const billers = usePages('GET /billers', {});
  // They appear together, so that a late one does not push the billers out from under a thumb.
  const arriving = saved.isLoading || purchases.isLoading;
  return (
    <Screen title="Bills" offlineNote="Your latest tokens still show.">
      {arriving ? (
        <Skeleton />
      ) : (
        <>
          <SavedAccounts saved={saved} />
          <RecentTokens purchases={purchases.data} />
          <Billers billers={billers} />
        </>
      )}
    </Screen>
  );
}

function openBiller(biller: Biller) {
  const params = { code: biller.code };
  queryClient.setQueryData(apiQuery('GET /billers/:code', { params }).queryKey, biller);
  router.push({ pathname: '/bills/pay/[code]', params });
}

function Billers({ billers }: { billers: UseInfiniteQueryResult<Biller[]> }) {
  const [service, setService] = useState<BillService>('prepaid');
  const { about, icon } = SERVICE_LOOKS[service];
  const shown = billers.data?.filter((biller) => biller.service === service) ?? [];
  return (
    <Section title="Pay a bill">
      <Segments
        label="Kind of bill"
        options={BILL_SERVICES}
        nameOf={(option) => SERVICE_LOOKS[option].label}
        value={service}
        onChange={setService}
      />
      <Text variant="small" colour="muted">
        {about}.
      </Text>
      <Loaded query={billers}>
        {() => (
          <ItemCard>
            {shown.length === 0 && !billers.hasNextPage && (
              <Empty
                icon={icon}
                title="No billers yet"
                detail="Choose another kind of bill, or look again later."
              />
            )}
            {shown.map((biller) => (
              <Item
                key={biller.id}
                title={biller.name}
                subtitle={biller.area}
                before={<IconDisc glyph={icon} />}
                after={CHEVRON}
                onPress={() => openBiller(biller)}
              />
            ))}
            {billers.hasNextPage && (
              <Button
                variant="link"
                label="More billers"
                busy={billers.isFetchingNextPage}
                onPress={() => billers.fetchNextPage()}
              />
            )}
          </ItemCard>
        )}
      </Loaded>
    </Section>
  );
}

import type { Line, Network } from '@faaji/contract/networks';
import Wifi from 'lucide-react-native/icons/wifi';
import { usePages } from '../../api/client';
import { useOfflineReason } from '../../api/connection';
import { checkOut } from '../../core/checkout/check-out';
import { Amount } from '../../ui/amount';
import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { CHEVRON } from '../../ui/menu-item';
import { Item, ItemCard, Section } from '../../ui/rows';
import { Empty, Loaded } from '../../ui/states';
import { showToast } from '../../ui/toast';

interface Props {
  network: Network;
  /** The line to buy for; or nothing, with the reason shown beside its field. */
  checkLine: () => Promise<Line | undefined>;
}

export const DataPlans = ({ network, checkLine }: Omit<Props, 'network'> & { network?: Network }) =>
  network ? (
    <NetworkPlans network={network} checkLine={checkLine} />
  ) : (
    <Callout>Enter a number or pick a network to see its plans.</Callout>
  );

function NetworkPlans({ network, checkLine }: Props) {
  const offlineReason = useOfflineReason();
  const plans = usePages('GET /data-plans', { query: { network } });

  async function buy(planCode: string) {
    const line = await checkLine();
    if (line) checkOut({ kind: 'data', ...line, planCode });
    // The field and its error may have scrolled out of sight.
    else showToast({ title: 'Check the phone number first', icon: Wifi });
  }

  return (
    <Loaded query={plans} skeleton={[24, 280]}>
      {(items) =>
        items.length === 0 ? (
          <Empty icon={Wifi} title={`No ${network} plans now`} detail="Look again later, or buy airtime." />
        ) : (
          <Section title={`${network} plans`}>
            {offlineReason ? <Callout>{offlineReason}</Callout> : null}
            <ItemCard>
              {items.map(({ id, code, name, priceKobo }) => (
                <Item
                  key={id}
                  title={name}
                  after={
                    <>
                      <Amount variant="subheading" kobo={priceKobo} />
                      {CHEVRON}
                    </>
                  }
                  onPress={offlineReason ? undefined : () => void buy(code)}
                />
              ))}
            </ItemCard>
            {plans.hasNextPage && (
              <Button
                label="More plans"
                busy={plans.isFetchingNextPage}
                onPress={() => plans.fetchNextPage()}
              />
            )}
          </Section>
        )
      }
    </Loaded>
  );
}

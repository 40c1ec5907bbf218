import { router } from 'expo-router';
import Clover from 'lucide-react-native/icons/clover';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useLayoutEffect } from 'react';
import { useApi } from '../../api/client';
import { useMe } from '../../core/session';
import { SwitchedOffScreen } from '../../core/switched-off';
import { remembered } from '../../device/storage';
import { Button, IconButton } from '../../ui/button';
import { ItemCard, Section } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { Empty, Loaded } from '../../ui/states';
import { BuyButton } from './buy-button';
import { DrawCard } from './draw-card';
import { PrizeTable } from './prize-table';
import { ResultRow } from './result-row';
import { Slip } from './slip';
import { countEntries } from './words';

const openEntries = () => router.push('/lottery/entries');

const useKeptSlip = remembered<{ entries: number[][]; enteredBefore: number }>('lottery-slip', {
  entries: [],
  enteredBefore: 0,
});

/** The entries being chosen. They clear once that many more are in the draw, so nobody buys them twice. */
function useSlip(entered: number) {
  const { entries, enteredBefore } = useKeptSlip();
  const bought = entries.length > 0 && entered === enteredBefore + entries.length;
  useLayoutEffect(() => {
    if (bought) void useKeptSlip.setState({ entries: [] });
  }, [bought]);
  const setEntries = (chosen: number[][]) =>
    void useKeptSlip.setState({ entries: chosen, enteredBefore: entered });
  return [entries, setEntries] as const;
}

export function LotteryScreen() {
  const lottery = useApi('GET /lottery', {});
  const { next: draw, entered = 0, ageConfirmed = false } = lottery.data ?? {};
  const [entries, setEntries] = useSlip(entered);

  if (useMe().switchedOff.includes('lottery')) return <SwitchedOffScreen kind="lottery" />;
  return (
    <Screen
      title="Lottery"
      action={<IconButton icon={ReceiptText} label="My entries" onPress={openEntries} />}
      footer={draw && <BuyButton draw={draw} entries={entries} ageConfirmed={ageConfirmed} />}
    >
      <Loaded query={lottery} skeleton={[176, 160, 260]}>
        {({ results }) => (
          <>
            {draw ? (
              <>
                <DrawCard draw={draw} />
                {entered > 0 && (
                  <Button
                    compact
                    icon={ReceiptText}
                    label={`You have ${countEntries(entered)} in this draw`}
                    onPress={openEntries}
                  />
                )}
                <Slip draw={draw} entries={entries} onChange={setEntries} />
                <PrizeTable draw={draw} />
              </>
            ) : (
              <Empty
                icon={Clover}
                title="The next draw isn’t open yet"
                detail="It will be here as soon as the lottery announces it."
                action={{ label: 'Check again', onPress: lottery.refetch }}
              />
            )}
            {results.length > 0 && (
              <Section
                title="Latest results"
                action={<Button compact variant="link" label="Check my numbers" onPress={openEntries} />}
              >
                <ItemCard>
                  {results.map((result) => (
                    <ResultRow key={result.id} draw={result} />
                  ))}
                </ItemCard>
              </Section>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

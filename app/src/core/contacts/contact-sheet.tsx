import Ban from 'lucide-react-native/icons/ban';
import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { Button } from '../../ui/button';
import { SearchField } from '../../ui/fields';
import { type Glyph, IconDisc } from '../../ui/icon';
import { Column, Divider } from '../../ui/layout';
import { Item, ItemCard } from '../../ui/rows';
import { Sheet } from '../../ui/sheet';
import { Empty } from '../../ui/states';
import { Text } from '../../ui/text';
import { describeEntry, type Entry, onlyNumber, search } from './entries';

interface Props {
  entries: Entry[];
  /** Skips the list, for a contact that has been picked already. */
  picked?: Entry;
  onPick: (name: string, phone: string) => void;
  onClose: () => void;
}

export function ContactSheet({ entries, picked, onPick, onClose }: Props) {
  const [chosen, setChosen] = useState(picked);
  const [typed, setTyped] = useState('');
  const sought = useDeferredValue(typed);
  const found = useMemo(() => search(entries, sought), [entries, sought]);

  function choose(entry: Entry) {
    const phone = onlyNumber(entry);
    if (phone) onPick(entry.name, phone);
    else setChosen(entry);
  }

  return chosen ? (
    <Sheet title={chosen.usable ? 'Which number?' : 'No number to use'} onClose={onClose}>
      <Numbers entry={chosen} onPick={onPick} />
      {!picked && <Button label="Back to contacts" onPress={() => setChosen(undefined)} />}
    </Sheet>
  ) : (
    <Sheet title="Contacts" scroll={false} onClose={onClose}>
      <Column padding={16} style={{ paddingVertical: 4 }}>
        <SearchField label="Search by name or number" value={typed} onChangeText={setTyped} />
      </Column>
      <FlatList
        data={found}
        renderItem={({ item }) => (
          <Item
            title={item.name}
            subtitle={describeEntry(item)}
            before={<Mark glyph={User} usable={item.usable} />}
            onPress={item.usable ? () => choose(item) : undefined}
          />
        )}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 16 }}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Empty
            icon={User}
            title={entries.length > 0 ? 'No contact matches' : 'No contacts to show'}
            action={{ label: 'Type the number', onPress: onClose }}
          />
        }
      />
    </Sheet>
  );
}

const Numbers = ({ entry, onPick }: { entry: Entry; onPick: Props['onPick'] }) => (
  <Column gap={8}>
    <Text strong>{entry.name}</Text>
    <ItemCard>
      {entry.numbers.length === 0 && <Item title={describeEntry(entry)} />}
      {entry.numbers.map(({ shown, label, value, error }) => (
        <Item
          key={shown}
          title={shown}
          subtitle={error ?? label}
          before={<Mark glyph={Phone} usable={!error} />}
          onPress={value ? () => onPick(entry.name, value) : undefined}
        />
      ))}
    </ItemCard>
  </Column>
);

const Mark = ({ glyph, usable }: { glyph: Glyph; usable: boolean }) =>
  usable ? <IconDisc glyph={glyph} /> : <IconDisc glyph={Ban} tone="muted" />;

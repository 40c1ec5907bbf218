import { type Network, NETWORK_REQUIRED, NETWORKS } from '@faaji/contract/networks';
import { formatPhone, parsePhone } from '@faaji/contract/phone';
import Clock from 'lucide-react-native/icons/clock';
import User from 'lucide-react-native/icons/user';
import { ContactField } from '../../core/contacts/contact-field';
import { useMe } from '../../core/session';
import { Chip, Rail } from '../../ui/chip';
import { Choice } from '../../ui/choice';
import { bind, checkedBy } from '../../ui/form';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { LineInput } from './use-line';

export function LineFields({ line }: { line: LineInput }) {
  const { form, phone, network } = line;
  return (
    <>
      <form.Field
        name="typed"
        validators={checkedBy(parsePhone)}
        // An override belongs to the number that it was made for.
        listeners={{ onChange: () => form.setFieldValue('picked', undefined) }}
      >
        {(field) => (
          <Column gap={12}>
            <ContactField {...bind(field)} />
            <Shortcuts line={line} onPick={(picked) => field.handleChange(formatPhone(picked))} />
          </Column>
        )}
      </form.Field>
      <form.Field name="picked">
        {({ state, handleChange }) => (
          <Column gap={4}>
            <Choice
              label="Network"
              options={NETWORKS}
              value={network}
              onChange={(picked) => handleChange(picked)}
              error={phone && !network ? NETWORK_REQUIRED : undefined}
            />
            {(network || !phone) && (
              <Text variant="small" colour="muted" aria-live="polite">
                {explainNetwork(line, state.value)}
              </Text>
            )}
          </Column>
        )}
      </form.Field>
    </>
  );
}

function explainNetwork({ network, remembered }: LineInput, picked: Network | undefined): string {
  if (!network) return 'We find the network as you type.';
  if (network === remembered) return `${network}, as last time for this number.`;
  return picked
    ? `We’ll remember ${picked} for this number.`
    : `${network} detected. Ported? Tap the right one.`;
}

function Shortcuts({ line, onPick }: { line: LineInput; onPick: (phone: string) => void }) {
  const own = useMe().phone;
  const phones = new Set([own, ...line.recents.map(({ phone }) => phone)]);
  return (
    <Column role="group" aria-label="Recent numbers">
      <Rail>
        {[...phones].map((phone) => (
          <Chip
            key={phone}
            label={phone === own ? 'My number' : formatPhone(phone)}
            icon={phone === own ? User : Clock}
            selected={phone === line.phone}
            onPress={() => onPick(phone)}
          />
        ))}
      </Rail>
    </Column>
  );
}

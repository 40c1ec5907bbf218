import type { Store } from '@faaji/contract/api/stores';
import { storeLink } from '@faaji/contract/short-codes';
import { useMutation } from '@tanstack/react-query';
import Printer from 'lucide-react-native/icons/printer';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useApi } from '../../../api/client';
import { ConsoleScreen } from '../../../core/console/console-screen';
import { type ConsolePage, useWorkplace } from '../../../core/console/pages';
import { printPage } from '../../../device/print';
import { Adire } from '../../../ui/adire';
import { Button } from '../../../ui/button';
import { Failure } from '../../../ui/callout';
import { Card, Column } from '../../../ui/layout';
import { QrCode } from '../../../ui/qr-code';
import { Empty, Loaded } from '../../../ui/states';
import { Heading, Text } from '../../../ui/text';
import { useColours } from '../../../ui/theme';
import { radius, size } from '../../../ui/tokens';
import { HOW_TO_PAY, offerOf, posterHtml } from './poster';

const BAND_CELLS = 12;

function QrPoster() {
  const query = useApi('GET /stores/:storeId', { params: { storeId: useWorkplace().id } });
  const printing = useMutation({ mutationFn: printPage });
  const html = query.data?.code && posterHtml(query.data, query.data.code);
  return (
    <ConsoleScreen
      title="QR poster"
      subtitle="Print it for the till, or let a customer scan this screen."
      actions={
        html && (
          <Button
            compact
            variant="main"
            icon={Printer}
            label="Print poster"
            onPress={() => printing.mutate(html)}
          />
        )
      }
    >
      <Failure error={printing.error} />
      <Loaded query={query} skeleton={[480]}>
        {(store) =>
          store.code ? (
            <Poster store={store} code={store.code} />
          ) : (
            <Empty
              icon={QrCodeIcon}
              title="This store has no code yet"
              detail="Ask an admin to give it one."
            />
          )
        }
      </Loaded>
    </ConsoleScreen>
  );
}

const Poster = ({ store, code }: { store: Store; code: string }) => (
  <Card gap={0} padding={0} style={{ maxWidth: size.column, borderRadius: radius.sheet, overflow: 'hidden' }}>
    <Column style={{ backgroundColor: useColours().brand }}>
      <Adire columns={BAND_CELLS} cell={size.column / BAND_CELLS} />
    </Column>
    <Column gap={8} padding={24} align="center">
      <Heading variant="heading" align="center">
        {offerOf(store)}
      </Heading>
      <Text strong align="center">
        {store.name}, {store.area}
      </Text>
      <QrCode value={storeLink(code)} label="Store QR code" size={260} />
      <Text variant="title" selectable style={{ letterSpacing: 4 }}>
        {code}
      </Text>
      <Text variant="small" colour="muted" align="center">
        {HOW_TO_PAY}
      </Text>
    </Column>
  </Card>
);

export const posterPage: ConsolePage = {
  slug: 'poster',
  label: 'QR poster',
  icon: QrCodeIcon,
  place: ['retail'],
  Page: QrPoster,
};

import type { Store } from '@faaji/contract/api/stores';
import { valueOf } from '@faaji/contract/parsed';
import { parseStoreCode } from '@faaji/contract/short-codes';
import { APP_NAME } from '@faaji/contract/words';
import { useForm } from '@tanstack/react-form';
import { router } from 'expo-router';
import StoreIcon from 'lucide-react-native/icons/store';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { usePages } from '../../api/client';
import { PhotoButton } from '../../core/scanner/photo-button';
import { Viewfinder } from '../../core/scanner/viewfinder';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { bind, checkedBy } from '../../ui/form';
import { Column, Row } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { Picture } from '../../ui/picture';
import { Item } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { Empty } from '../../ui/states';
import { Heading } from '../../ui/text';
import { Theme } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { radius, type } from '../../ui/tokens';
import { Discount } from './discount';

const openStore = (code: string) => router.navigate(`/instore/${code}`);

function openScanned(text: string) {
  const code = parseStoreCode(text).value;
  if (code) return openStore(code);
  showToast({
    icon: TriangleAlert,
    title: 'That isn’t a store’s QR code',
    detail: `Look for the ${APP_NAME} poster at the till, or type its code.`,
  });
}

export function ScanScreen() {
  const stores = usePages('GET /stores', { query: { kind: 'retail' } });
  return (
    <Screen title="Pay in store" subtitle="Scan the poster at the till" scroll={false}>
      <PagedList
        joined
        query={stores}
        header={
          <>
            <Theme alwaysDark>
              <Column style={{ minHeight: 220, borderRadius: radius.sheet, overflow: 'hidden' }}>
                <Viewfinder onCode={openScanned} />
              </Column>
            </Theme>
            <OtherWays />
            <Heading style={{ marginTop: 8 }}>Participating stores</Heading>
          </>
        }
        renderItem={(store) => <StoreRow store={store} />}
        empty={
          <Empty icon={StoreIcon} title="No stores yet" detail="They will be listed here as they join." />
        }
      />
    </Screen>
  );
}

function OtherWays() {
  const form = useForm({
    defaultValues: { code: '' },
    onSubmit: ({ value }) => openStore(valueOf(parseStoreCode(value.code))),
  });
  return (
    <>
      <form.Field name="code" validators={checkedBy(parseStoreCode)}>
        {(field) => (
          <Field
            {...bind(field)}
            label="Or type the store code"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            style={[type.subheading, { letterSpacing: 2 }]}
          />
        )}
      </form.Field>
      <Row>
        <PhotoButton onCode={openScanned} />
        <Button compact grow icon={StoreIcon} label="Find store" onPress={() => form.handleSubmit()} />
      </Row>
    </>
  );
}

const StoreRow = ({ store: { name, area, code, imageUrl, discountPct } }: { store: Store }) => (
  <Item
    title={name}
    subtitle={code ? `${area} · ${code}` : area}
    before={<Picture url={imageUrl} width={56} height={56} placeholder={StoreIcon} />}
    after={<Discount pct={discountPct} />}
    onPress={code ? () => openStore(code) : undefined}
  />
);

import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ComponentProps } from 'react';
import { Empty } from '../../ui/states';

export const NoActivity = (props: Pick<ComponentProps<typeof Empty>, 'detail' | 'action'>) => (
  <Empty
    icon={ReceiptText}
    title="No activity"
    detail="Every naira in or out shows here, with its receipt."
    action={{ label: 'Fund your wallet', onPress: () => router.push('/fund') }}
    {...props}
  />
);

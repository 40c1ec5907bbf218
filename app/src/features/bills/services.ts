import type { BillService } from '@faaji/contract/bills';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Wifi from 'lucide-react-native/icons/wifi';
import Zap from 'lucide-react-native/icons/zap';
import type { Glyph } from '../../ui/icon';

export const SERVICE_LOOKS: Record<BillService, { label: string; about: string; icon: Glyph }> = {
  prepaid: { label: 'Prepaid', about: 'Prepaid electricity: buy a token for your meter', icon: Zap },
  postpaid: { label: 'Postpaid', about: 'Postpaid electricity: pay your monthly bill', icon: ReceiptText },
  internet: { label: 'Internet', about: 'Internet: renew or change your plan', icon: Wifi },
};

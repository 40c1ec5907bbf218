import BookOpen from 'lucide-react-native/icons/book-open';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Clock from 'lucide-react-native/icons/clock';
import type { ConsolePage } from '../../../core/console/pages';
import { DeliveryPage } from './delivery-page';
import { KitchenPage } from './kitchen-page';
import { MenuPage } from './menu-page';

export const FOOD_PAGES: ConsolePage[] = [
  { slug: 'kitchen', label: 'Kitchen', icon: ChefHat, place: ['restaurant'], Page: KitchenPage },
  { slug: 'menu', label: 'Menu', icon: BookOpen, place: ['restaurant'], Page: MenuPage },
  {
    slug: 'hours',
    label: 'Hours and delivery',
    icon: Clock,
    place: ['restaurant'],
    ownerOnly: true,
    Page: DeliveryPage,
  },
];

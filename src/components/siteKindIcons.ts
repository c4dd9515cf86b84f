import type { SiteKind } from '@platemark/core/api/records';
import Building from 'lucide-react-native/icons/building-complex';
import Factory from 'lucide-react-native/icons/factory';
import Handshake from 'lucide-react-native/icons/handshake';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Warehouse from 'lucide-react-native/icons/warehouse';

import type { IconComponent } from '@/ui/Icon';

export const SITE_KIND_ICONS: Record<SiteKind, IconComponent> = {
  plant: Factory,
  warehouse: Warehouse,
  office: Building,
  project: HardHat,
  customer: Handshake,
};

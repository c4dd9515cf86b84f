import type { AssetTypeIcon } from '@platemark/core/api/records';
import Armchair from 'lucide-react-native/icons/armchair';
import Box from 'lucide-react-native/icons/box';
import Cog from 'lucide-react-native/icons/cog';
import Drill from 'lucide-react-native/icons/drill';
import Droplets from 'lucide-react-native/icons/droplets';
import Fan from 'lucide-react-native/icons/fan';
import FireExtinguisher from 'lucide-react-native/icons/fire-extinguisher';
import Monitor from 'lucide-react-native/icons/monitor';
import Truck from 'lucide-react-native/icons/truck';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import Zap from 'lucide-react-native/icons/zap';

import type { IconComponent } from '@/ui/Icon';

export const ASSET_TYPE_ICONS: Record<AssetTypeIcon, IconComponent> = {
  general: Box,
  motor: Cog,
  pump: Droplets,
  hvac: Fan,
  electrical: Zap,
  machine: Drill,
  appliance: WashingMachine,
  it: Monitor,
  furniture: Armchair,
  vehicle: Truck,
  safety: FireExtinguisher,
};

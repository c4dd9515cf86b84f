import type { TreeNodeKind } from '@platemark/core/tree/nodes';
import Folder from 'lucide-react-native/icons/folder';
import MapPin from 'lucide-react-native/icons/map-pin';

import type { IconComponent } from '@/ui/Icon';

export const NODE_ICONS: Record<TreeNodeKind, IconComponent> = { folder: Folder, location: MapPin };

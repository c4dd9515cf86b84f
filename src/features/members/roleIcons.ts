import type { Role } from '@platemark/core/api/records';
import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserPen from 'lucide-react-native/icons/user-pen';

import type { IconComponent } from '@/ui/Icon';

export const ROLE_ICONS: Record<Role, IconComponent> = {
  viewer: Eye,
  editor: UserPen,
  owner: KeyRound,
};

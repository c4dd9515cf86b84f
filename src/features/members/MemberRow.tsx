import type { Member } from '@platemark/core/api/records';
import { joinDetails } from '@platemark/core/format/details';
import { describeInventoryAccess } from '@platemark/core/members/memberAccess';
import { ROLE_LABELS } from '@platemark/core/members/roles';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';

import { useRecords } from '@/hooks/useRecords';
import { useSession } from '@/hooks/useSession';
import { membersStrings as strings } from '@/i18n/members';
import { Icon } from '@/ui/Icon';
import { IconTile } from '@/ui/IconTile';
import { ListItem } from '@/ui/ListItem';
import { StatusBadge } from '@/ui/StatusBadge';
import { useIsNarrow } from '@/ui/theme';

import { MemberMenu } from './MemberMenu';
import { ROLE_ICONS } from './roleIcons';

export function MemberRow({ member }: { member: Member }): ReactNode {
  const { session } = useSession();
  const inventories = useRecords('inventories');
  // An address cannot wrap at a space, so a narrow screen gives it the tile's width.
  const hasTile = !useIsNarrow();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isCurrentUser = member.userId === session?.userId;

  return (
    <>
      <ListItem
        leading={hasTile && <IconTile icon={ROLE_ICONS[member.role]} />}
        title={member.email}
        subtitle={joinDetails(
          ROLE_LABELS[member.role],
          isCurrentUser ? strings.you : describeInventoryAccess(member, inventories),
        )}
        badges={
          member.status === 'invited' && (
            <StatusBadge tone="info" icon={Mail} label={strings.invited} />
          )
        }
        trailing={!isCurrentUser && <Icon icon={Ellipsis} size={20} color="textSecondary" />}
        onPress={isCurrentUser ? undefined : () => setIsMenuOpen(true)}
      />
      <MemberMenu member={member} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </>
  );
}

import { ROLE_LABELS } from '@platemark/core/members/roles';
import { router, type Href } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import QrCode from 'lucide-react-native/icons/qr-code';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Shapes from 'lucide-react-native/icons/shapes';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useDependencies } from '@/hooks/useDependencies';
import { useSession } from '@/hooks/useSession';
import { useSyncSummary } from '@/hooks/useSyncStatus';
import { usePermissions, useWorkspace } from '@/hooks/useWorkspace';
import { labelStrings } from '@/i18n/labels';
import { settingsStrings as strings } from '@/i18n/settings';
import { BackHeader, ScreenTitle } from '@/ui/Header';
import { IconTile } from '@/ui/IconTile';
import { ListItem, type ListItemProps } from '@/ui/ListItem';
import { RowGroup } from '@/ui/RowGroup';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { SectionHeading } from '@/ui/SectionHeading';
import { StatusBadge } from '@/ui/StatusBadge';

import { SignOutRow } from './SignOutRow';

export function SettingsScreen(): ReactNode {
  const { appVersion } = useDependencies();
  const { session } = useSession();
  const workspace = useWorkspace();
  const { role, canEdit } = usePermissions();
  const { unsentCount } = useSyncSummary();

  return (
    <ScrollScreen header={<BackHeader />}>
      <ScreenTitle title={strings.title} />

      <SectionHeading title={strings.workspace} />
      <RowGroup>
        <ListItem
          leading={<IconTile icon={Briefcase} />}
          title={workspace?.name ?? strings.workspace}
          titleAccessory={role && <StatusBadge label={ROLE_LABELS[role]} />}
          subtitle={session?.email}
        />
        {canEdit && (
          <LinkRow href="/settings/asset-types" icon={Shapes} title={strings.assetTypes} />
        )}
        {canEdit && <LinkRow href="/labels" icon={QrCode} title={labelStrings.printBlankLabels} />}
        {canEdit && (
          <LinkRow href="/settings/deleted" icon={Trash} title={strings.recentlyDeleted} />
        )}
      </RowGroup>

      <SectionHeading title={strings.device} />
      <RowGroup>
        <LinkRow
          href="/sync"
          icon={RefreshCw}
          title={strings.syncStatus}
          subtitle={strings.unsentCount(unsentCount)}
        />
        <ListItem icon={Smartphone} title={strings.version} value={appVersion} />
      </RowGroup>

      <SectionHeading title={strings.account} />
      <RowGroup>
        <SignOutRow />
      </RowGroup>
    </ScrollScreen>
  );
}

function LinkRow({ href, ...itemProps }: ListItemProps & { href: Href }): ReactNode {
  return <ListItem hasChevron onPress={() => router.navigate(href)} {...itemProps} />;
}

import { getNodePath } from '@platemark/core/audits/nodePaths';
import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';

import { useStoreQuery } from '@/hooks/useWorkspaceStore';
import { auditStrings } from '@/i18n/audits';
import { listOpenAudits } from '@/store/queries/audits';
import { ListItem } from '@/ui/ListItem';
import { RowGroup } from '@/ui/RowGroup';

import type { Scope } from './scope';

/** More rows would push the assets off the screen. The list of audits has them all. */
const MAX_ROW_COUNT = 2;

/** The newest audits in progress that cover the scope or a part of it. */
export function OpenAuditRows({ scope }: { scope: Scope }): ReactNode {
  const scopePath = getNodePath(scope.tree, scope.position);
  const audits = useStoreQuery((store) => listOpenAudits(store, scope.inventory.id, scopePath));
  return (
    <RowGroup>
      {audits.slice(0, MAX_ROW_COUNT).map(({ id, name }) => (
        <ListItem
          key={id}
          icon={ClipboardCheck}
          overline={auditStrings.inProgress}
          title={name}
          hasChevron
          onPress={() => router.navigate(`/audit/${id}`)}
        />
      ))}
    </RowGroup>
  );
}

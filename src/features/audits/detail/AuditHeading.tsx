import type { Audit } from '@platemark/core/api/records';
import { joinDetails } from '@platemark/core/format/details';
import { formatPath } from '@platemark/core/tree/paths';
import type { ReactNode } from 'react';

import { NODE_ICONS } from '@/components/tree/nodeIcons';
import { useRecord } from '@/hooks/useRecords';
import { useStoreQuery } from '@/hooks/useWorkspaceStore';
import { auditStrings as strings } from '@/i18n/audits';
import { getNodePathNames } from '@/store/queries/audits';
import { ScreenTitle } from '@/ui/Header';
import { InlineAlert } from '@/ui/InlineAlert';
import { ListItem } from '@/ui/ListItem';
import { RowGroup } from '@/ui/RowGroup';

import { useAuditEvaluation } from '../useAuditData';
import type { CurrentPosition } from '../useCurrentPosition';

export function AuditHeading({ audit }: { audit: Audit }): ReactNode {
  const inventoryName = useRecord('inventories', audit.inventoryId)?.name ?? '';
  const pathNames = useStoreQuery((store) => getNodePathNames(store, audit.nodePath));
  const { expectedPaths, lateCount } = useAuditEvaluation(audit);
  return (
    <>
      <ScreenTitle
        title={audit.name}
        subtitle={joinDetails(formatPath([inventoryName, ...pathNames]), strings.lastEvent(audit))}
      />
      {expectedPaths.size < audit.expectedCount && (
        <InlineAlert tone="warning" {...strings.incompleteList} />
      )}
      {lateCount > 0 && <InlineAlert message={strings.late(lateCount)} />}
    </>
  );
}

export function PositionRow({ position }: { position: CurrentPosition }): ReactNode {
  return (
    <RowGroup>
      <ListItem
        icon={NODE_ICONS.location}
        title={strings.position.current(position.name)}
        subtitle={position.hasChildren && strings.position.hint}
        hasChevron
        onPress={position.openPicker}
      />
    </RowGroup>
  );
}

import type { AuditSummary } from '@platemark/core/api/audits';
import { getAuditStatusBadge, listCountBadges } from '@platemark/core/audits/outcomes';
import { ClipboardCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { InventoryFilter } from '../../components/InventoryFilter';
import { useWorkspace } from '../../data/workspace';
import { auditStrings as strings } from '../../i18n/audits';
import { inventoriesStrings } from '../../i18n/inventories';
import { StatusBadge } from '../../ui/Badges';
import layout from '../../ui/layout.module.css';
import { Page } from '../../ui/Page';
import { EmptyView } from '../../ui/StateViews';
import text from '../../ui/text.module.css';
import { useUrlParameters } from '../../ui/useUrlParameters';
import { AuditProgress } from './AuditProgress';
import styles from './Audits.module.css';
import { PagedTable } from './PagedTable';
import { useAuditList } from './queries';
import { useScopePath } from './useScopePath';

export function AuditsPage(): ReactNode {
  const [parameters] = useUrlParameters();
  const inventory = useWorkspace().findInventory(parameters.inventoryId);
  const query = useAuditList(inventory?.id);
  return (
    <Page
      title={strings.title}
      subtitle={inventory?.name ?? inventoriesStrings.all}
      actions={<InventoryFilter />}
    >
      <PagedTable
        label={strings.title}
        headers={[strings.audit, strings.columns.status, strings.columns.progress, strings.results]}
        query={query}
        emptyView={<EmptyView icon={ClipboardCheck} {...strings.empty} />}
        renderRow={(summary) => <AuditRow key={summary.audit.id} summary={summary} />}
      />
    </Page>
  );
}

function AuditRow({ summary }: { summary: AuditSummary }): ReactNode {
  const { audit, counts } = summary;
  const scopePath = useScopePath(summary);
  return (
    <tr>
      <th scope="row">
        <Link to={`/audits/${audit.id}`} className={styles.link}>
          {audit.name}
        </Link>
        <p className={text.caption}>{scopePath}</p>
      </th>
      <td>
        <StatusBadge {...getAuditStatusBadge(audit)} />
        <p className={text.caption}>{strings.lastEvent(audit)}</p>
      </td>
      <td>
        <AuditProgress summary={summary} />
      </td>
      <td>
        <div className={layout.row}>
          {listCountBadges(counts, audit).map((badge) => (
            <StatusBadge key={badge.label} {...badge} />
          ))}
        </div>
      </td>
    </tr>
  );
}

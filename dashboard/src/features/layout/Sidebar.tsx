import { Boxes, ChartColumn, ClipboardCheck, ListChecks, Plus, TriangleAlert } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useMatch } from 'react-router';

import { InventoryDialog } from '../../components/InventoryDialog';
import { countOpenIncidents, useStatistics } from '../../data/statistics';
import { useWorkspace } from '../../data/workspace';
import { auditStrings } from '../../i18n/audits';
import { inventoriesStrings } from '../../i18n/inventories';
import { navigationStrings as strings } from '../../i18n/navigation';
import { useUrlParameters } from '../../ui/useUrlParameters';
import { InventoryLinks } from './InventoryLinks';
import styles from './Sidebar.module.css';
import { SidebarLink, type SidebarLinkProps } from './SidebarLink';

export function Sidebar(): ReactNode {
  const { canEdit } = useWorkspace();
  const { data: statistics } = useStatistics();
  const [{ inventoryId }] = useUrlParameters();
  const isAssetList = useMatch('/assets') !== null;
  const [isCreating, setIsCreating] = useState(false);

  return (
    <nav aria-label={strings.menu} className={styles.sidebar}>
      <SectionLink to="/" icon={ChartColumn} label={strings.overview} />
      <SidebarLink
        to="/assets"
        icon={Boxes}
        label={strings.allAssets}
        isCurrent={isAssetList && !inventoryId}
      />
      {canEdit && (
        <SectionLink
          to="/review"
          icon={ListChecks}
          label={strings.toReview}
          count={statistics?.toReviewCount}
        />
      )}
      <SectionLink
        to="/incidents"
        icon={TriangleAlert}
        label={strings.incidents}
        count={statistics && countOpenIncidents(statistics)}
      />
      <SectionLink to="/audits" icon={ClipboardCheck} label={auditStrings.title} />
      <p className={styles.heading}>{inventoriesStrings.title}</p>
      <InventoryLinks />
      {canEdit && (
        <button type="button" className={styles.action} onClick={() => setIsCreating(true)}>
          <Plus size={18} />
          {inventoriesStrings.newInventory}
        </button>
      )}
      {isCreating && <InventoryDialog onClose={() => setIsCreating(false)} />}
    </nav>
  );
}

function SectionLink(props: Omit<SidebarLinkProps, 'isCurrent'>): ReactNode {
  const match = useMatch({ path: props.to, end: props.to === '/' });
  return <SidebarLink {...props} isCurrent={match !== null} />;
}

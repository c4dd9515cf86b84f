import { Boxes } from 'lucide-react';
import type { ReactNode } from 'react';

import { useWorkspace } from '../../data/workspace';
import { importStrings } from '../../i18n/import';
import { inventoriesStrings } from '../../i18n/inventories';
import { Page } from '../../ui/Page';
import text from '../../ui/text.module.css';
import { useUrlParameters } from '../../ui/useUrlParameters';
import { RecentImports } from './RecentImports';
import { RegisterUpload } from './RegisterUpload';
import { UnavailablePage } from './UnavailablePage';
import styles from './Upload.module.css';

const strings = importStrings.upload;

export function UploadPage(): ReactNode {
  const [{ inventoryId }] = useUrlParameters();
  const inventory = useWorkspace().findInventory(inventoryId);
  if (!inventory) return <UnavailablePage icon={Boxes} {...inventoriesStrings.missing} />;

  return (
    <Page title={strings.title} subtitle={strings.subtitle(inventory.name)}>
      <RegisterUpload inventoryId={inventory.id} />
      <ul className={styles.notes}>
        {Object.values(strings.notes).map(({ title, message }) => (
          <li key={title}>
            <strong className={text.label}>{title}</strong>
            <p className={text.secondary}>{message}</p>
          </li>
        ))}
      </ul>
      <RecentImports inventoryId={inventory.id} />
    </Page>
  );
}

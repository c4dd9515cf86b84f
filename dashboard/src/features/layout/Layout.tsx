import { CloudOff, Menu as MenuIcon } from 'lucide-react';
import { useState, type MouseEvent, type ReactNode } from 'react';
import { Link, Outlet, useLocation } from 'react-router';

import { useLiveUpdates } from '../../data/useLiveUpdates';
import { useWorkspaceQuery } from '../../data/workspace';
import { navigationStrings as strings } from '../../i18n/navigation';
import { IconButton } from '../../ui/Button';
import { useShortcut } from '../../ui/useShortcut';
import { Wordmark } from '../../ui/Wordmark';
import { AccountMenu } from './AccountMenu';
import { AssetSearch } from './AssetSearch';
import styles from './Layout.module.css';
import { Sidebar } from './Sidebar';

function focusPage(event: MouseEvent): void {
  event.preventDefault();
  document.querySelector('main')?.focus();
}

export function Layout(): ReactNode {
  useLiveUpdates();
  const { isRefetchError } = useWorkspaceQuery();
  const location = useLocation();
  // The drawer is open for one history entry, so that following a link closes it.
  const [drawerLocationKey, setDrawerLocationKey] = useState<string>();
  const isDrawerOpen = drawerLocationKey === location.key;
  const closeDrawer = (): void => setDrawerLocationKey(undefined);

  return (
    <div className={styles.layout}>
      <header className={styles.topBar}>
        <a href="#page" className={styles.skipLink} onClick={focusPage}>
          {strings.skipToPage}
        </a>
        <div className={styles.drawerButton}>
          <IconButton
            icon={MenuIcon}
            label={strings.menu}
            aria-expanded={isDrawerOpen}
            onClick={() => setDrawerLocationKey(isDrawerOpen ? undefined : location.key)}
          />
        </div>
        <Link to="/" className={styles.home}>
          <Wordmark />
        </Link>
        <div role="search" className={styles.search}>
          <AssetSearch />
        </div>
        <AccountMenu />
      </header>
      {isRefetchError && (
        <p role="status" className={styles.connectionBanner}>
          <CloudOff size={18} />
          {strings.disconnected}
        </p>
      )}
      <div className={styles.body}>
        {isDrawerOpen && <DrawerBackdrop onClose={closeDrawer} />}
        <div className={isDrawerOpen ? styles.openSidebar : styles.sidebar}>
          <Sidebar />
        </div>
        <Outlet />
      </div>
    </div>
  );
}

function DrawerBackdrop({ onClose }: { onClose(): void }): ReactNode {
  useShortcut('Escape', onClose);
  return <div className={styles.backdrop} onClick={onClose} />;
}

.layout {
  display: flex;
  flex-direction: column;
  height: 100dvh;
}

.topBar {
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--space-md);
  height: 4rem;
  padding: 0 var(--space-md) 0 20px;
  border-bottom: var(--border);
  background: var(--color-surface);
}

.skipLink {
  position: absolute;
  z-index: 10;
  padding: 10px var(--space-lg);
  border-radius: var(--radius-control);
  background: var(--color-primary);
  color: var(--color-on-primary);

  &:not(:focus) {
    translate: 0 -200%;
  }
}

.home {
  flex: none;
  width: 256px;
}

.search {
  flex: 0 1 37.5rem;
  min-width: 0;
  margin-right: auto;
}

.connectionBanner {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  padding: var(--space-sm) var(--space-lg);
  background: var(--color-info-background);
  color: var(--color-info);
}

.body {
  position: relative;
  display: flex;
  flex: 1;
  min-height: 0;
}

.sidebar {
  flex: none;
  width: 264px;
  overflow-y: auto;
  background: var(--color-background);
}

.openSidebar {
  composes: sidebar;
}

.drawerButton,
.backdrop {
  display: none;
}

@media (width < 1200px) {
  .topBar {
    padding-left: var(--space-md);
  }

  .home {
    width: auto;
  }

  .drawerButton {
    display: block;
  }

  .sidebar {
    display: none;
  }

  .openSidebar,
  .backdrop {
    position: absolute;
    z-index: 8;
    inset: 0;
    display: block;
  }

  .backdrop {
    background: var(--color-backdrop);
  }
}

@media (width < 760px) {
  .topBar {
    gap: var(--space-sm);
    padding-inline: var(--space-sm);
  }

  .home {
    display: none;
  }
}

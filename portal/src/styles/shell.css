.shell {
  display: grid;
  grid-template-columns: 14.5rem minmax(0, 1fr);
  min-height: 100dvh;
}
/* The sidebar is as high as the window; this continues its column down the page. */
.shell::before {
  content: '';
  grid-area: 1 / 1;
  border-right: 1px solid var(--divider);
  background: var(--card);
}
.shell main {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  width: 100%;
  max-width: 90rem;
  margin-inline: auto;
  padding: var(--space-lg) var(--space-xl) var(--space-xl);
  outline: none;
}
.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm) var(--space-md);
  overflow-wrap: anywhere;
}
.skip-link {
  position: fixed;
  z-index: 1;
  top: var(--space-sm);
  left: var(--space-sm);
}
.skip-link:not(:focus) {
  clip-path: inset(50%);
}

.brand {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  font-size: var(--font-subtitle);
  font-weight: 700;
}
.brand svg {
  width: 1.8em;
  border-radius: 28%;
  background: var(--brand);
  fill: var(--onBrand);
}

.sidebar {
  position: sticky;
  grid-area: 1 / 1;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  height: 100dvh;
  padding: var(--space-lg) var(--space-md) var(--space-md);
  overflow-y: auto;
}
.sidebar .brand,
.wearer-selector p {
  padding-left: var(--space-xs);
}
.sidebar nav {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-xs);
}
.sidebar nav a {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  min-height: var(--height-compact);
  padding: 0 var(--space-sm);
  border: 1px solid transparent;
  border-radius: var(--radius-tile);
  color: var(--secondary);
  font-weight: 600;
}
.sidebar nav a:hover {
  background: var(--page);
}
.sidebar .page-links a[aria-current='page'] {
  background: var(--brandTint);
  color: var(--brand);
}
.sidebar .wearer-selector a {
  padding-left: var(--space-xs);
}
.sidebar .wearer-selector a[aria-current='true'] {
  border-color: var(--brand);
  color: var(--text);
}
.danger-mark {
  margin-left: auto;
  color: var(--danger);
}
.name {
  overflow: hidden;
  font-weight: 600;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 2em;
  height: 2em;
  border-radius: 50%;
  background: var(--brandTint);
  color: var(--brand);
  font-weight: 700;
}
.account {
  position: relative;
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: center;
  column-gap: var(--space-sm);
  min-height: var(--height-compact);
  margin-top: auto;
}
.account .avatar {
  grid-row: span 2;
  width: 2.6em;
  height: 2.6em;
}
.account button {
  justify-self: start;
  min-height: 24px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--secondary);
  font-size: var(--font-caption);
  text-decoration: underline;
  text-underline-offset: 3px;
}

.account-page {
  display: grid;
  grid-template-columns: minmax(0, 27rem);
  place-content: center;
  gap: var(--space-lg);
  min-height: 100dvh;
  padding: var(--space-lg) var(--space-md);
}
.account-page > p {
  justify-self: center;
}
.account-page .brand {
  font-size: var(--font-title);
}
.account-page .card {
  display: grid;
  gap: var(--space-sm);
  padding: clamp(var(--space-md), 5vw, var(--space-xl));
  overflow-wrap: anywhere;
}
.account-page .form {
  margin-top: var(--space-xs);
}

@media print, (max-width: 860px) {
  .shell {
    display: block;
  }
  .shell::before {
    content: none;
  }
  .shell main {
    gap: var(--space-sm);
    padding: var(--space-md) var(--space-sm) var(--space-xl);
  }
  .sidebar {
    position: static;
    display: grid;
    grid-template-columns: auto minmax(0, 1fr);
    gap: var(--space-xs);
    height: auto;
    padding: var(--space-xs) var(--space-sm);
    background: var(--card);
    border-bottom: 1px solid var(--divider);
  }
  .sidebar nav {
    display: flex;
    grid-column: 1 / -1;
    gap: 0;
  }
  .sidebar .page-links a {
    flex: auto;
    flex-direction: column;
    gap: 2px;
    padding: var(--space-xs) 0;
    font-size: var(--font-caption);
  }
  .sidebar .wearer-selector {
    flex-wrap: wrap;
    gap: var(--space-xs);
  }
  .wearer-selector a {
    max-width: 100%;
  }
  .wearer-selector p,
  .account .avatar {
    display: none;
  }
  .account {
    display: flex;
    grid-area: 1 / 2;
    justify-content: end;
  }
  .account button {
    flex: none;
    min-height: var(--height-compact);
  }
  /* Report, in the page links, leads to the same page. */
  .export-link {
    display: none;
  }
}

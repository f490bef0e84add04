.bar {
  --veil: color-mix(in srgb, var(--color-white) 14%, transparent);
  flex: none;
  width: 236px;
  background: var(--color-deep);
  color: var(--color-seaSoft);
}

.content {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  height: 100dvh;
  padding: 14px;
  overflow-y: auto;
}

.brand {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-sm) 9px;
  color: var(--color-white);
  font: var(--font-large);
}

.links + .links,
.menus {
  padding-top: var(--space-md);
  border-top: 1px solid var(--veil);
}

.menus {
  margin-top: auto;
}

.item {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  width: 100%;
  min-height: var(--size-touch);
  padding: 6px var(--space-md);
  border-radius: var(--radius-field);
  color: inherit;
  font-weight: 600;
  text-decoration: none;

  &:hover,
  &:global(.pending) {
    background: color-mix(in srgb, var(--veil), transparent);
  }

  &:active,
  &[aria-current='page'],
  &[aria-expanded='true'] {
    background: var(--veil);
    color: var(--color-white);
  }

  &:focus-visible {
    outline: 2px solid var(--color-sunOnDark);
    outline-offset: -2px;
  }
}

.wideOnly {
  min-width: 0;
}

.dropdown {
  max-height: 80dvh;
  overflow-y: auto;
  overflow-wrap: anywhere;
}

.burger {
  display: none;
}

@media (width < 36em) {
  .bar {
    position: sticky;
    top: 0;
    z-index: var(--mantine-z-index-app);
    width: auto;
  }

  .content {
    height: auto;
    max-height: 100dvh;
    padding: var(--space-xs) var(--space-sm);
  }

  .bar[data-open='false'] :is(.links, .menus) {
    display: none;
  }

  .brand {
    padding: 0 0 0 var(--space-sm);
  }

  .burger {
    display: grid;
    place-content: center;
    width: var(--size-touch);
    height: var(--size-touch);
    margin-left: auto;
  }
}

@media (36em <= width < 1100px) {
  .bar {
    width: 96px;
  }

  .content {
    padding-inline: var(--space-xs);
  }

  .brand {
    justify-content: center;
  }

  .item {
    flex-direction: column;
    justify-content: center;
    gap: 2px;
    padding: 10px 0;
    font-size: 11px;
    text-align: center;
  }

  .wideOnly {
    display: none;
  }
}

.table tr {
  background: var(--color-white);

  & > :not(:first-child) {
    padding-inline: var(--space-md);
    text-align: right;
    white-space: nowrap;
  }

  & > :first-child,
  & > :last-child {
    position: sticky;
    width: 1px;
    background: inherit;
  }

  & > :first-child {
    left: 0;
  }

  & > :last-child {
    right: 0;
    padding-inline: var(--space-xl) var(--space-lg);
    mask: linear-gradient(to right, transparent, var(--color-ink) var(--space-xl));
  }

  &.line {
    font-weight: 700;
    cursor: pointer;

    &:hover {
      background: var(--color-bg);
    }
  }
}

.name {
  width: max-content;
  max-width: 22vw;
  overflow-wrap: anywhere;
}

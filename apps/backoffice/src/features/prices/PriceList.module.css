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

/* On a phone each period's prices wrap beneath its name, so that no row is out of sight. */
@media (width < 36em) {
  .table thead {
    display: none;
  }

  .table tr.line {
    display: grid;
    grid-template-columns: repeat(4, 1fr);
    gap: var(--space-sm);
    padding: var(--space-md) var(--space-lg);

    & > :is(th, td) {
      width: auto;
      padding: 0;
      text-align: left;
      white-space: normal;
      mask: none;
    }

    & > th {
      grid-column: span 3;
    }

    & > td:last-child {
      grid-area: 1 / 4;
      text-align: right;
    }

    & > [data-row]::before {
      content: attr(data-row);
      display: block;
      color: var(--color-mute);
      font: var(--font-note);
    }
  }

  .name {
    max-width: 48vw;
  }
}

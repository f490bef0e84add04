@page {
  size: A4;
  margin: 11mm 11mm 13mm;

  @bottom-center {
    content: counter(page) ' / ' counter(pages);
    font:
      8pt Inter,
      sans-serif;
  }
}

.sheet {
  font-size: 8pt;
  line-height: 1.2;

  @media screen {
    display: none;
  }

  & header {
    display: flex;
    align-items: flex-end;
    justify-content: space-between;
    gap: var(--space-lg);
    margin-bottom: var(--space-sm);
    font-size: 9pt;
    line-height: 1.35;
  }

  & h1 {
    margin: 0;
    font: var(--font-heading);
  }

  & p {
    margin: 0;
    text-align: right;
  }
}

.columns {
  columns: 2;
  column-gap: 7mm;

  & table {
    width: 100%;
    border-spacing: 0;
  }

  & tr {
    height: min(8mm, 250mm / (var(--lines) + 1));
    break-inside: avoid;
  }

  & :is(th, td) {
    padding: 0 var(--space-xs) 0 0;
    border-bottom: 1px solid var(--color-outline);
    text-align: left;
    white-space: nowrap;

    &:last-child {
      padding: 0;
      text-align: right;
    }
  }

  & tr:last-child > * {
    border-color: var(--color-ink);
  }

  & svg {
    display: block;
  }

  & .name {
    width: 100%;
    padding-left: var(--space-xs);
    overflow-wrap: anywhere;
    white-space: normal;
  }
}

/* On a phone a row takes two lines: its first cell and its amount, then the rest. */
@media (width < 36em) {
  .list {
    & > div {
      min-width: 0;
    }

    & thead {
      display: none;
    }

    & tbody tr {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      gap: var(--space-xs) var(--space-md);
      padding: var(--space-md) var(--space-lg);
    }

    & tbody tr::before {
      content: '';
      flex: 100%;
    }

    & td {
      padding: 0;
    }

    & td:first-child {
      flex: 1;
      order: -1;
    }

    & td[data-align='right'] {
      order: -1;
    }
  }
}

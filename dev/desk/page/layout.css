.masthead,
main {
  padding-inline: max(var(--space-lg), 50% - 660px);
}

.masthead {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-md);
  padding-block: var(--space-md);
  background: var(--color-deep);
  color: var(--color-white);

  h1 {
    margin-right: auto;
    font: var(--font-large);
  }

  h1 span {
    margin-left: var(--space-xs);
    color: var(--color-sunOnDark);
    font-weight: 400;
  }
}

main {
  display: grid;
  align-items: start;
  gap: var(--space-lg);
  padding-block: var(--space-xl);

  @media (width >= 1000px) {
    grid-template-columns: 1fr 380px;
  }
}

.column {
  display: grid;
  gap: var(--space-lg);

  @media (width < 1000px) {
    &:last-child {
      grid-row: 2;
    }
  }
}

.panel {
  overflow: hidden;
  border-radius: var(--radius-card);
  background: var(--color-white);
  box-shadow: var(--shadow-card);

  > header {
    display: flex;
    align-items: start;
    justify-content: space-between;
    gap: var(--space-sm);
    padding: var(--space-lg);
  }
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-md);
  width: 100%;
  min-height: var(--size-touch);
  padding: var(--space-sm) var(--space-lg);
  border: 0;
  border-top: 1px solid var(--color-line);
  background: var(--color-white);
  color: inherit;
  font: inherit;
  text-align: left;

  &:is(button) {
    cursor: pointer;
  }

  &[aria-current='true'] {
    background: var(--color-seaSoft);
  }

  span > * {
    display: block;
    overflow: hidden;
    text-overflow: ellipsis;
  }

  time {
    flex: none;
  }
}

.empty {
  display: grid;
  justify-items: center;
  gap: var(--space-xs);
  padding: var(--space-lg) var(--space-lg) var(--space-xxl);
  text-align: center;
}

.scroller {
  overflow-x: auto;
}

table {
  width: 100%;
  border-collapse: collapse;
  white-space: nowrap;
}

th,
td {
  padding: var(--space-sm) var(--space-lg);
  border-top: 1px solid var(--color-line);
  text-align: right;
}

th:first-child {
  text-align: left;

  > * {
    display: block;
  }
}

.window {
  --label: 68px;
  max-height: max(320px, 100dvh - 300px);
  padding: 0 var(--space-sm) var(--space-sm) 0;
  overflow: auto;
  outline-offset: -2px;
  scroll-padding: 56px 0 0 var(--label);
  isolation: isolate;

  & table {
    width: 100%;
    min-width: calc(var(--label) + var(--days) * var(--size-touch));
    border-spacing: 0;
    table-layout: fixed;
  }

  & td {
    padding: 0;
  }

  & th {
    position: sticky;
    background: var(--color-white);
  }

  & th:first-child {
    left: 0;
    width: var(--label);
    padding-left: var(--space-lg);
    overflow-wrap: anywhere;
    text-align: left;
  }

  & thead th {
    top: 0;
    z-index: 1;
    padding-block: var(--space-xs);
    border-bottom: 3px solid var(--color-line);
    color: var(--color-mute);
    font: var(--font-note);

    &:first-child {
      z-index: 2;
    }

    &[data-wanted] {
      border-color: var(--color-sun);
      background: var(--color-sunSoft);
      color: var(--color-sunInk);
    }

    & b {
      display: block;
      color: var(--color-ink);
      font: var(--font-strong);
    }
  }
}

.bar {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-xs);
  width: 100%;
  height: var(--size-touch);
  padding: 0;
  border: solid transparent;
  border-width: 4px 2px;
  border-radius: var(--radius-field);
  background: var(--fill, var(--color-muteSoft)) padding-box;
  color: var(--color-mute);
  font: var(--font-label);
  white-space: nowrap;

  /* The middle of a long bar is out of a phone's sight. */
  @media (width < 36em) {
    justify-content: flex-start;
    padding-left: var(--space-md);
  }

  &[data-state='booked'] {
    --fill: var(--color-seaSoft);
    color: var(--color-sea);
  }

  &[data-state='season'] {
    --fill: var(--color-seasonSoft);
    color: var(--color-deep);
  }
}

button.bar {
  --fill: var(--color-white);
  box-shadow: inset 0 0 0 1px var(--color-outline);
  cursor: pointer;

  &[data-fits] {
    --fill: var(--color-okSoft);
    box-shadow: inset 0 0 0 1px var(--color-ok);
    color: var(--color-ok);
  }

  &:hover,
  &:active {
    --fill: var(--color-ok);
    box-shadow: none;
    color: var(--color-white);
  }

  &:focus-visible {
    outline: 2px solid var(--color-sea);
    outline-offset: -2px;
  }
}

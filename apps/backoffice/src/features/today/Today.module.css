.day[inert] {
  opacity: 0.5;
  transition: opacity 150ms 200ms;
}

.board {
  display: grid;
  grid-template: 'plan search' auto 'plan side' 1fr / minmax(0, 1fr) 342px;
  align-items: start;
  gap: var(--space-md) var(--space-lg);

  &[data-stacked] {
    grid-template: 'search' 'plan' 'side' / minmax(0, 1fr);
  }
}

.row {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  width: 100%;
  padding: 10px var(--space-lg);
  outline-offset: -2px;

  & + & {
    border-top: 1px solid var(--color-line);
  }

  &:hover {
    background: var(--color-bg);
  }

  &:active {
    background: var(--color-muteSoft);
  }
}

.match {
  display: flex;
  align-items: center;
  gap: var(--space-sm);

  &[data-combobox-selected] {
    background: var(--color-bg);
    color: inherit;
    box-shadow: inset 0 0 0 2px var(--color-sea);
  }
}

/* Where the header is short of room, the printer alone says it. */
@media (width < 1380px) {
  .print.print {
    padding-inline: var(--space-md) var(--space-xs);

    & [data-position='left'] + * {
      display: none;
    }
  }
}

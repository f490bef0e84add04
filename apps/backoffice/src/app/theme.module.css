.button {
  --button-height-md: var(--size-touch);
  --button-height-lg: var(--size-button);
  --button-padding-x-md: var(--space-lg);
  font: var(--font-strong);
  font-weight: 600;

  &[data-variant='main'],
  &[data-variant='outline'] {
    --button-padding-x-md: 20px;
    border-radius: var(--radius-pill);
  }

  &[data-variant='main'] {
    font-weight: 700;
  }

  & [data-position='left'] {
    margin-right: var(--space-sm);
  }
}

.input {
  --input-height-md: var(--size-touch);

  &:not([data-error]) {
    --input-bd: var(--color-outline);
  }
}

.label {
  margin-bottom: var(--space-xs);
  font: var(--font-label);
}

.hint {
  margin-top: var(--space-xs);
  font: var(--font-note);
}

.chip {
  height: var(--size-touch);
  gap: var(--space-xs);
  padding-inline: var(--space-md);
  font-weight: 600;
}

.dialogTitle {
  font: var(--font-large);
  overflow-wrap: anywhere;
}

.menuItem,
.tab {
  min-height: var(--size-touch);
  padding-inline: var(--space-md);
  gap: var(--space-xs);
  font: var(--font-body);
}

.tab {
  font-weight: 600;

  &[data-active] {
    color: var(--color-sea);
  }
}

.segments {
  max-width: 100%;
  overflow-x: auto;
  background: var(--color-muteSoft);
}

.segment {
  padding: var(--space-sm) var(--space-md);
  font-weight: 600;

  @media (width < 36em) {
    padding: 10px;
    font: var(--font-label);
  }
}

.tableHead th {
  font: var(--font-label);
  color: var(--color-mute);
  white-space: nowrap;
}

.drop {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: var(--space-xs);
  width: 100%;
  height: 100%;
  padding: var(--space-xl) var(--space-lg);
  border: 2px dashed var(--color-outline);
  border-radius: var(--radius-field);
  color: var(--color-sea);
  text-align: center;

  &:hover,
  &[data-over] {
    border-color: var(--color-sea);
    background: var(--color-seaSoft);
  }

  &:disabled {
    border-color: var(--color-line);
    background: var(--color-bg);
    color: var(--color-mute);
    cursor: default;
  }
}

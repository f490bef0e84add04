.frame {
  display: flex;
  min-height: 100dvh;

  @media (width < 36em) {
    flex-direction: column;
  }
}

.page {
  flex: 1;
  min-width: 0;
  padding: var(--space-xl) 28px var(--space-xxl);
  outline: none;

  @media (width < 1100px) {
    padding-inline: var(--space-lg);
  }

  @media print {
    padding: 0;
  }
}

.progress {
  position: fixed;
  inset: 0 0 auto;
  z-index: 300;
}

.skip {
  position: fixed;
  z-index: 300;
  margin: var(--space-sm);
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-field);
  background: var(--color-white);
  color: var(--color-sea);
  font: var(--font-strong);

  &:not(:focus) {
    translate: 0 -200%;
  }
}

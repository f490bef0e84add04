.halves {
  --plan-height: max(240px, 100dvh - 242px);
  display: grid;
  grid-template-columns: minmax(0, 1fr) 320px;
  gap: var(--space-lg) var(--space-xl);

  @media (width < 1000px) {
    --plan-height: 30dvh;
    grid-template-columns: minmax(0, 1fr);
  }
}

.plan {
  order: -1;
}

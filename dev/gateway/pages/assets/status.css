body {
  display: grid;
  place-items: center;
  min-height: 100dvh;
}

main {
  display: grid;
  justify-items: center;
  gap: var(--space-xs);
  text-align: center;
}

h1 {
  font: var(--font-heading);
}

.badge {
  width: 64px;
  height: 64px;
  margin-bottom: var(--space-md);
  border-radius: var(--radius-pill);
}

.accepted {
  background: var(--color-okSoft);
  color: var(--color-ok);
}

.failed {
  background: var(--color-dangerSoft);
  color: var(--color-danger);
}

.cancelled,
.expired {
  background: var(--color-muteSoft);
  color: var(--color-mute);
}

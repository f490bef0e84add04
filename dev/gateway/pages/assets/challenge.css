body {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  background: var(--color-bg);
}

main {
  width: 100%;
  max-width: 400px;
  padding: var(--space-xl);
  border-radius: var(--radius-sheet);
  background: var(--color-white);
  box-shadow: var(--shadow-card);
}

header {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  margin-bottom: var(--space-xl);
}

.tag {
  flex: none;
  margin-left: auto;
  padding: var(--space-xs) var(--space-md);
  border-radius: var(--radius-pill);
  background: var(--color-okSoft);
  color: var(--color-ok);
  font: var(--font-tag);
}

h1 {
  margin-bottom: var(--space-xs);
  font: var(--font-large);
}

dl {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: baseline;
  gap: var(--space-md) var(--space-lg);
  margin: var(--space-xl) 0;
  padding: var(--space-lg);
  border-radius: var(--radius-card);
  background: var(--color-bg);
}

dt {
  color: var(--color-mute);
}

dd {
  font: var(--font-strong);
  text-align: right;
  overflow-wrap: anywhere;
}

.amount {
  font: var(--font-large);
}

form {
  display: grid;
  gap: var(--space-md);
}

.primary {
  background: var(--color-sea);
  color: var(--color-white);
}

.outline {
  border: 1px solid var(--color-outline);
  background: none;
  color: var(--color-danger);
}

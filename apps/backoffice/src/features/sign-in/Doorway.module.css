.doorway {
  display: grid;
  grid-template-columns: 1fr 1fr;
  min-height: 100dvh;
}

.welcome {
  display: flex;
  flex-direction: column;
  justify-content: center;
  gap: var(--space-xxl);
  padding: clamp(var(--space-xl), 5vw, 80px);
  background: linear-gradient(160deg, var(--color-deep) 30%, var(--color-sea));
  color: var(--color-white);
}

.words {
  display: grid;
  gap: var(--space-md);
}

.headline {
  margin: var(--space-lg) 0 0;
  font: var(--font-figure);
  letter-spacing: -0.02em;
}

.scene {
  width: 100%;
  max-width: 680px;
  border-radius: var(--radius-sheet);
  box-shadow: var(--shadow-raised);
}

.step {
  display: flex;
  flex-direction: column;
  padding: var(--space-xl);
  overflow-wrap: anywhere;
}

@media (width < 900px) {
  .doorway {
    grid-template: auto 1fr / 1fr;
  }

  .scene {
    display: none;
  }
}

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('/fonts/400Regular/Inter_400Regular.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('/fonts/700Bold/Inter_700Bold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  padding: var(--space-lg);
  background: var(--color-white);
  color: var(--color-ink);
  font: var(--font-body);
}

p {
  color: var(--color-mute);
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.badge {
  display: grid;
  place-items: center;
  width: var(--size-touch);
  height: var(--size-touch);
  border-radius: var(--radius-field);
  background: var(--color-seaSoft);
  color: var(--color-sea);
}

.badge .icon {
  width: 55%;
  height: 55%;
}

button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: var(--size-button);
  border: 0;
  border-radius: var(--radius-pill);
  font: var(--font-strong);
  font-size: 16px;
  cursor: pointer;
}

button:enabled:active {
  opacity: 0.8;
}

button:focus-visible {
  outline: 2px solid var(--color-sea);
  outline-offset: 2px;
}

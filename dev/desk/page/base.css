@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('/fonts/400Regular/Inter_400Regular.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600 800;
  src: url('/fonts/700Bold/Inter_700Bold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--color-sun);
  outline-offset: -2px;
}

body {
  background: var(--color-bg);
  color: var(--color-ink);
  font: var(--font-body);
}

h2 {
  font: var(--font-heading);
}

.note {
  color: var(--color-mute);
  font: var(--font-note);
}

.figures {
  font-variant-numeric: tabular-nums;
}

.controls {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: var(--space-sm);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: var(--size-touch);
  padding: 0 var(--space-lg);
  border: 1px solid var(--color-outline);
  border-radius: var(--radius-pill);
  background: var(--color-white);
  color: var(--color-sea);
  font: var(--font-label);
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;

  &.primary {
    border-color: transparent;
    background: var(--color-sea);
    color: var(--color-white);
  }

  &.main {
    border-color: transparent;
    background: var(--color-sun);
    color: var(--color-deep);
  }
}

:is(button, .button):hover {
  filter: brightness(0.97);
}

:is(button, .button):active {
  filter: brightness(0.9);
}

label {
  display: grid;
  gap: var(--space-xs);
  color: var(--color-mute);
  font: var(--font-note);
}

input,
select {
  height: var(--size-touch);
  padding: 0 var(--space-md);
  border: 1px solid var(--color-outline);
  border-radius: var(--radius-field);
  background: var(--color-white);
  color: var(--color-ink);
  font: var(--font-body);
  text-overflow: ellipsis;
}

.tag {
  flex: none;
  padding: var(--space-xs) var(--space-md);
  border-radius: var(--radius-pill);
  font: var(--font-tag);
  white-space: nowrap;

  &.ok {
    background: var(--color-okSoft);
    color: var(--color-ok);
  }

  &.sea {
    background: var(--color-seaSoft);
    color: var(--color-sea);
  }

  &.sun {
    background: var(--color-sunSoft);
    color: var(--color-sunInk);
  }

  &.danger {
    background: var(--color-dangerSoft);
    color: var(--color-danger);
  }

  &.mute {
    background: var(--color-muteSoft);
    color: var(--color-mute);
  }
}

.toast {
  position: fixed;
  bottom: var(--space-xl);
  left: 50%;
  width: max-content;
  max-width: 90%;
  translate: -50%;
  padding: var(--space-md) var(--space-xl);
  border-radius: var(--radius-field);
  background: var(--color-ink);
  color: var(--color-white);
  box-shadow: var(--shadow-raised);
}

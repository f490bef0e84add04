form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  column-gap: var(--space-md);
  max-width: var(--size-column);
  margin: 0 auto;
}

.wide {
  grid-column: 1 / -1;
}

.field {
  display: grid;
  grid-template-areas: 'label' 'input' 'error';
  align-content: start;
}

label {
  margin-bottom: var(--space-xs);
  color: var(--color-mute);
  font: var(--font-note);
}

input {
  grid-area: input;
  width: 100%;
  height: 48px;
  padding: 0 var(--space-lg);
  border: 1px solid var(--color-outline);
  border-radius: var(--radius-field);
  background: none;
  color: inherit;
  font: var(--font-body);
  /* Below 16 pixels, iOS zooms in on a focused field. */
  font-size: 16px;
  font-variant-numeric: tabular-nums;
}

input::placeholder {
  color: var(--color-mute);
}

input:focus {
  outline: 2px solid var(--color-sea);
  outline-offset: -2px;
}

input[aria-invalid='true'] {
  border-color: var(--color-danger);
  outline-color: var(--color-danger);
}

.field .icon {
  grid-area: input;
  align-self: center;
  margin-left: var(--space-lg);
  color: var(--color-sea);
}

.icon + input {
  padding-left: 48px;
}

/* An error's line is kept free, so that the button never moves under a finger. */
.error {
  min-height: 20px;
  color: var(--color-danger);
  font: var(--font-note);
}

.main {
  margin: var(--space-xs) 0 var(--space-md);
  background: var(--color-sun);
  color: var(--color-deep);
}

.main .icon,
.main[aria-busy='true']::before {
  width: 18px;
  height: 18px;
}

.main[aria-busy='true'] {
  opacity: 0.8;
  cursor: progress;
}

.main[aria-busy='true']::before {
  content: '';
  box-sizing: border-box;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}

.foot {
  font: var(--font-note);
  text-align: center;
  text-wrap: balance;
}

.main[aria-busy='true'] .icon,
#failure:empty,
#failure:not(:empty) + #promise {
  display: none;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

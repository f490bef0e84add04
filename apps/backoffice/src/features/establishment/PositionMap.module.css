.frame {
  position: relative;
  isolation: isolate;

  & .map {
    position: absolute;
    z-index: 0;
    inset: 0;
    border-radius: var(--radius-field);
    outline-color: var(--color-sea);
    font-family: inherit;
    cursor: crosshair;
  }
}

.zoom {
  position: absolute;
  top: var(--space-md);
  right: var(--space-md);
}

.pin {
  border: 3px solid var(--color-deep);
  border-radius: 50%;
  background: var(--color-white);
  box-shadow: var(--shadow-raised);

  & svg {
    display: block;
  }
}

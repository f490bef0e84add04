.sea {
  padding: var(--space-sm) 0 2px;
  background: var(--color-shallows);
  color: var(--color-deep);
  font: var(--font-tag);
  letter-spacing: 2px;
  text-align: center;
  text-transform: uppercase;
}

.wave {
  display: block;
  width: 100%;
  height: 20px;
  margin-top: -1px;
}

.legend {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: var(--space-xs) var(--space-lg);
  margin: 0;
  padding: 10px var(--space-lg);
  background: var(--color-white);
  color: var(--color-mute);
  font: var(--font-note);

  & li {
    display: flex;
    align-items: center;
    gap: 6px;
  }
}

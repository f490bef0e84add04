.levelsGroup {
  gap: var(--space-xxl);

  & > * {
    flex: 1;
  }
}

.calendarHeader {
  --dch-control-size: var(--size-touch);
  max-width: none;
}

.calendarHeaderLevel {
  font: var(--font-strong);
}

.month {
  width: 100%;
  table-layout: fixed;
}

.weekday {
  font: var(--font-note);
  color: var(--color-mute);
}

.monthCell {
  padding: 2px;
}

.day {
  flex-direction: column;
  width: 100%;
  height: 52px;
  font: var(--font-strong);

  &:not([data-hidden]) {
    display: flex;
  }

  & small {
    font-size: 10.5px;
    line-height: 14px;
    letter-spacing: -0.03em;
  }

  &[aria-current] {
    box-shadow: inset 0 0 0 2px var(--color-deep);
  }

  &[data-state]:hover {
    filter: brightness(0.96);
  }

  &[data-state]:active {
    scale: 0.96;
  }
}

.swatch {
  display: inline-block;
  width: 12px;
  height: 12px;
  margin: 0 6px -1px 0;
  border-radius: 4px;
}

.day,
.swatch {
  &[data-state='own'] {
    background: var(--color-seaSoft);
    color: var(--color-deep);
  }

  &[data-state='released'] {
    background: var(--color-sun);
    color: var(--color-deep);
  }

  &[data-state='resold'] {
    background: var(--color-ok);
    color: var(--color-white);
  }

  &[data-state='locked'] {
    background: var(--color-muteSoft);
    color: var(--color-mute);
  }
}

.split {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 300px;
  gap: var(--space-lg);
  align-items: start;

  @media (width < 1000px) {
    grid-template-columns: minmax(0, 1fr);
  }

  & table {
    table-layout: fixed;
  }
}

.month {
  font: var(--font-heading);
}

.day {
  display: block;
  height: 72px;
  padding: 2px;
  aspect-ratio: auto;
  background: none;
  color: var(--color-ink);

  &[data-selected] .face {
    box-shadow: inset 0 0 0 2px var(--color-sea);
  }

  &:enabled:hover .face {
    filter: brightness(0.97);
  }
}

.face {
  display: flex;
  flex-direction: column;
  height: 100%;
  padding: 6px 10px;
  border-radius: var(--radius-field);
  color: var(--color-mute);
  font: var(--font-tag);
  font-weight: 600;
  text-align: left;

  & b {
    color: var(--color-ink);
    font: var(--font-strong);
  }

  & small {
    overflow: hidden;
    font: inherit;
    font-weight: 400;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.rows {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(180px, 1fr));
  gap: 0 var(--space-xxl);
  max-height: 440px;
  margin: 0;
  overflow-y: auto;

  & > div {
    display: flex;
    justify-content: space-between;
    padding-block: var(--space-sm);
    border-top: 1px solid var(--color-line);
  }

  & dt {
    color: var(--color-mute);
  }

  & dd {
    margin: 0;
    font-weight: 700;
  }
}

@media (width < 36em) {
  .day {
    height: 56px;
    padding: 1px;
  }

  .face {
    justify-content: center;
    padding: 0;
    text-align: center;

    & b {
      font: var(--font-tag);
      letter-spacing: -0.04em;
    }

    & small {
      display: none;
    }
  }
}

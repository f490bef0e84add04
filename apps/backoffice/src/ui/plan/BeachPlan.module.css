.window {
  padding-bottom: var(--space-sm);
  overflow: auto;
  outline-offset: -2px;
  scroll-padding-left: var(--row-label);
  scrollbar-color: var(--color-sandLine) transparent;
  isolation: isolate;
}

.sand {
  position: relative;
  margin-inline: auto;
}

.row {
  position: absolute;
  width: 100%;
  content-visibility: auto;
}

.rowLabel {
  position: sticky;
  left: 0;
  z-index: 1;
  width: var(--row-label);
  height: 100%;
  padding: var(--space-xs) 0 0 var(--space-md);
  background: var(--color-sand);
  color: var(--color-mute);
  font: var(--font-tag);
  font-weight: 600;
  white-space: nowrap;

  & b {
    display: block;
    color: var(--color-ink);
    font: var(--font-label);
    font-weight: 800;
  }
}

.spot,
.toSea,
.alongSea {
  position: absolute;
  margin-left: var(--row-label);
}

.spot {
  top: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  height: 100%;
  padding: 3px 0 0;
  border: 0;
  border-radius: var(--radius-field);
  background: none;
  color: var(--color-ink);
  font: var(--font-tag);
  font-weight: 600;

  & span {
    max-width: 100%;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  &[aria-pressed='true'] {
    font-weight: 800;
  }

  &[aria-disabled='true'] img {
    opacity: 0.45;
  }

  &:focus-visible {
    outline: 2px solid var(--color-sea);
    outline-offset: -2px;
  }
}

button.spot:not([aria-disabled='true']) {
  cursor: pointer;

  &:hover {
    background: color-mix(in srgb, var(--color-boardwalk) 40%, transparent);
  }

  &:active {
    background: var(--color-boardwalk);
  }
}

.toSea,
.alongSea {
  background: repeating-linear-gradient(
      var(--way),
      var(--color-boardwalk) 0 6px,
      var(--color-sand) 6px 9px
    )
    content-box;
}

.toSea {
  --way: to bottom;
  width: var(--walkway);
  height: 100%;
  padding-inline: 3px;
}

.alongSea {
  --way: to right;
  inset-inline: 0;
  height: var(--walkway);
  padding-block: 3px;
}

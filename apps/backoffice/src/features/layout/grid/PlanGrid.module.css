.window {
  max-height: var(--plan-height);
  overflow: auto;
  scrollbar-color: var(--color-sandLine) transparent;
  scrollbar-gutter: stable;
  isolation: isolate;
}

.grid {
  position: relative;
  width: calc(var(--head-width) + var(--columns) * var(--cell-width));
  height: calc(var(--head-height) + var(--rows) * var(--cell-height));
  margin-inline: auto;
  outline: none;
  user-select: none;

  /* One finger draws and two scroll. */
  &:not([data-scrolls]) [role='gridcell'] {
    touch-action: pinch-zoom;
  }
}

.row,
.alongSea,
.area {
  position: absolute;
  top: calc(var(--head-height) + (var(--row) - 1) * var(--cell-height));
}

.row {
  width: 100%;
  height: var(--cell-height);
}

.toSea,
.area {
  position: absolute;
  left: calc(var(--head-width) + (var(--col) - 1) * var(--cell-width));
}

.toSea,
.alongSea {
  background: repeating-linear-gradient(
      var(--way),
      var(--color-boardwalk) 0 6px,
      transparent 6px 9px
    )
    content-box;
}

.toSea {
  --way: to bottom;
  inset-block: var(--head-height) 0;
  width: var(--cell-width);
  padding-inline: calc(var(--cell-width) * 0.3);
}

.alongSea {
  --way: to right;
  inset-inline: var(--head-width) 0;
  height: var(--cell-height);
  padding-block: calc(var(--cell-height) / 2 - var(--cell-width) * 0.2);
}

.area {
  width: calc(var(--wide, 1) * var(--cell-width));
  height: calc(var(--high, 1) * var(--cell-height));
  border: 2px solid;
  border-radius: var(--radius-field);
  background: color-mix(in srgb, currentColor 14%, transparent);
  color: var(--color-sea);
  pointer-events: none;

  &[data-refused] {
    border-style: dashed;
    color: var(--color-danger);
  }

  & img {
    width: 100%;
    height: 100%;
    padding: 8%;
    opacity: 0.7;
  }
}

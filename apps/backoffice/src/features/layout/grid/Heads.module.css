.columns,
.corner,
.row {
  position: sticky;
  z-index: 1;
  background: var(--color-sand);
}

.columns {
  top: 0;
  z-index: 2;
  height: var(--head-height);
}

.corner,
.row {
  left: 0;
  width: var(--head-width);
  height: 100%;
  padding-left: var(--space-xs);
}

.column {
  position: absolute;
  top: 0;
  left: calc(var(--head-width) + (var(--col) - 1) * var(--cell-width));
  width: var(--cell-width);
  height: 100%;

  & .button {
    border-block-width: 8px;
    border-radius: 12px / 16px;
  }
}

/* The clear border makes the target larger than the tile that shows. */
.button {
  --shade: 35%;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  width: 100%;
  height: 100%;
  padding: 0;
  border: 4px solid transparent;
  border-radius: var(--radius-field);
  background: color-mix(in srgb, var(--color-boardwalk) var(--shade), var(--color-sand)) padding-box;
  color: var(--color-sandInk);
  font: var(--font-tag);
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;

  & b {
    color: var(--color-ink);
    font: var(--font-label);
    font-weight: 800;
  }

  &:hover {
    --shade: 70%;
    color: var(--color-ink);
  }

  &:active {
    --shade: 100%;
  }

  [data-small] & {
    border-width: 1px;
    border-radius: 4px;

    & b {
      font-size: 10px;
    }

    & span {
      display: none;
    }
  }
}

.cell {
  --umbrella: min(40px, var(--cell-width) - 2px);
  position: absolute;
  top: 0;
  left: calc(var(--head-width) + (var(--col) - 1) * var(--cell-width));
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  width: var(--cell-width);
  height: 100%;
  border-radius: var(--radius-field);
  font: var(--font-tag);
  font-weight: 600;
  contain: strict;

  & [data-look] {
    width: var(--umbrella);
    height: var(--umbrella);
    background-size: contain;
    pointer-events: none;
  }

  & [data-look='blocked'] {
    position: absolute;
    top: 0;
    right: 0;
    scale: 0.55;
    transform-origin: top right;
  }

  & [data-look='season'][data-online='false'] {
    filter: grayscale(1);
    opacity: 0.6;
  }

  & span {
    max-width: 100%;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  [data-small] & span {
    display: none;
  }

  &:not(:empty),
  [data-tool='add'] & {
    cursor: pointer;

    @media (hover: hover) {
      &:hover {
        background: color-mix(in srgb, var(--color-boardwalk) 40%, transparent);
      }
    }
  }

  [data-tool='select'] &[aria-selected='true'] {
    cursor: grab;
  }

  &[aria-selected='true'] {
    font-weight: 800;
  }

  &[aria-invalid] {
    background: var(--color-dangerSoft);
    box-shadow: inset 0 0 0 2px var(--color-danger);
    color: var(--color-danger);
  }

  [data-tool='add'] &:empty::before {
    content: '+';
    display: grid;
    place-content: center;
    width: calc(var(--umbrella) * 0.8);
    height: calc(var(--umbrella) * 0.8);
    margin: calc(var(--umbrella) * 0.1) 0 auto;
    border: 1.5px dashed var(--color-sandLine);
    border-radius: 50%;
    color: var(--color-sandInk);
    font-size: calc(var(--umbrella) / 2);
    font-weight: 400;
  }

  :focus-visible > * > &[id] {
    outline: 2px solid var(--color-sea);
    outline-offset: -2px;
  }
}

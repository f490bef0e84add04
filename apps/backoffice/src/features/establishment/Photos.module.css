.photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(200px, 1fr));
  gap: var(--space-md);
}

.photo {
  position: relative;
  overflow: clip;
  border: 1px solid var(--color-line);
  border-radius: var(--radius-field);

  & img {
    display: block;
    width: 100%;
    aspect-ratio: 16 / 9;
    background: var(--color-muteSoft);
    object-fit: cover;
    cursor: grab;
  }

  & button {
    outline-offset: -2px;
  }

  & button:disabled {
    background: none;
  }
}

.drop:only-child {
  grid-column: 1 / -1;
}

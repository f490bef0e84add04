@media (width < 36em) {
  .actions {
    width: 100%;

    & > :is(div, :global(.mantine-Button-root):not([aria-label])) {
      flex: auto;
    }
  }
}

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2') format('woff2');
}

body {
  background: var(--color-bg);
}

@media print {
  body {
    background: none;
  }

  [data-screen-only] {
    display: none !important;
  }
}

/* Whatever is scrolled to must clear the phone's top bar. */
html {
  scroll-padding-top: 64px;
}

/* A field that takes the focus must not end up beneath a bar pinned to the bottom. */
html:has([data-pinned-bar]) {
  scroll-padding-bottom: 120px;
}

.logins {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  gap: var(--space-lg);
}

.login {
  display: flex;
  flex-direction: column;
  padding: var(--space-lg);

  .about {
    flex: 1;
    margin-block: var(--space-sm) var(--space-md);
  }

  .button {
    flex: 1;
  }

  .primary {
    flex-basis: 100%;
  }
}

.mailbox {
  display: grid;

  nav {
    max-height: 200px;
    overflow-y: auto;
  }

  @media (width >= 700px) {
    grid-template-columns: 2fr 3fr;

    nav {
      max-height: 520px;
      border-right: 1px solid var(--color-line);
    }
  }
}

.reader {
  display: flex;
  flex-direction: column;
  height: 520px;
  border-top: 1px solid var(--color-line);

  iframe {
    flex: 1;
    width: 100%;
    border: 0;
  }

  footer {
    padding: var(--space-sm) var(--space-lg);
    border-top: 1px solid var(--color-line);
  }
}

.clock,
.faults {
  display: grid;
  gap: var(--space-md);
  padding: 0 var(--space-lg) var(--space-lg);
}

.clock {
  .time {
    display: block;
    font: var(--font-figure);
  }

  div .button {
    flex: auto;
  }

  input {
    flex: 1;
  }
}

.faults {
  input {
    width: 80px;
  }

  .button {
    flex: auto;
  }
}

import { html } from 'lit-html';
import { action, call, copy } from '../store.js';

function loginCard({ role, name, email, about }) {
  const signIn = () => call('POST', '/logins', { role });
  const openApp = action(async () => window.open((await signIn()).url, '_blank', 'noopener'));
  const copyToken = action(async () => copy((await signIn()).token, 'Bearer token'));

  return html`
    <article class="panel login">
      <h2>${name}</h2>
      <p class="note">${email}</p>
      <p class="about">${about}</p>
      <div class="controls">
        <button class="button primary" @click=${openApp}>Sign in as ${role}</button>
        <button class="button" aria-label="Copy a token of the ${role}" @click=${copyToken}>
          Token
        </button>
      </div>
    </article>
  `;
}

export const loginsPanel = ({ logins }) => html`
  <section class="logins" aria-label="Logins">${logins.map(loginCard)}</section>
`;

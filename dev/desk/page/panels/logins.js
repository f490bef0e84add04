import { html } from 'lit-html';
import { action, call, copy } from '../store.js';

function loginCard({ role, name, email, about, usesOffice }) {
  const signIn = () => call('POST', '/logins', { role });
  const open = (link) =>
    action(async () => window.open((await signIn())[link], '_blank', 'noopener'));
  const copyToken = action(async () => copy((await signIn()).token, 'Bearer token'));
  const officeButton = html`
    <button class="button" aria-label="Open the office as ${role}" @click=${open('officeUrl')}>
      Office
    </button>
  `;

  return html`
    <article class="panel login">
      <h2>${name}</h2>
      <p class="note">${email}</p>
      <p class="about">${about}</p>
      <div class="controls">
        <button class="button primary" @click=${open('url')}>Sign in as ${role}</button>
        ${usesOffice && officeButton}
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

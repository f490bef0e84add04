import { html, nothing, render } from 'lit-html';
import { cardsPanel } from './panels/cards.js';
import { clockPanel } from './panels/clock.js';
import { faultsPanel } from './panels/faults.js';
import { inboxPanel } from './panels/inbox.js';
import { loginsPanel } from './panels/logins.js';
import { paymentsPanel, payoutsPanel } from './panels/payments.js';
import { watch } from './store.js';

const masthead = ({ overview, isLive }) => html`
  <header class="masthead">
    <img src="/logo.svg" alt="" width="32" height="32" />
    <h1>Battigia <span>Dev desk</span></h1>
    <span class="tag ${isLive ? 'ok' : 'danger'}" role="status">
      ${isLive ? '● Live' : 'Stopped. Start it with npm run dev'}
    </span>
    <a class="button main" href=${overview?.appUrl ?? nothing} target="_blank">Open the app</a>
  </header>
`;

const panels = ({ overview, messages, openMessageId }) => html`
  <main>
    ${loginsPanel(overview)}
    <div class="column">
      ${inboxPanel(messages, openMessageId, overview)} ${paymentsPanel(overview)}
      ${payoutsPanel(overview)}
    </div>
    <div class="column">
      ${cardsPanel(overview)} ${clockPanel(overview)} ${faultsPanel(overview)}
    </div>
  </main>
`;

const toast = ({ notice }) => html`<p class="toast" role="alert" ?hidden=${!notice}>${notice}</p>`;

watch((state) => {
  render([masthead(state), state.overview && panels(state), toast(state)], document.body);
});

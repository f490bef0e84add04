import { html, nothing } from 'lit-html';
import { moment, panel } from '../parts.js';
import { action, call } from '../store.js';

const MINUTE = 60_000;

const setClock = (now) => call('POST', '/clock', { now });

async function advance(minutes) {
  const { now } = await call('GET', '/clock');
  await setClock(new Date(Date.parse(now) + minutes * MINUTE));
}

export const clockPanel = ({ now, timeZone }) =>
  panel(
    {
      title: 'Clock',
      note: `The server’s, in ${timeZone}.`,
      aside:
        Math.abs(Date.parse(now) - Date.now()) > MINUTE
          ? html`<span class="tag sun">Moved</span>`
          : nothing,
    },
    html`
      <div class="clock">
        <p>
          <strong class="time figures">${moment(now, { timeZone, timeStyle: 'medium' })}</strong>
          ${moment(now, { timeZone, dateStyle: 'full' })}
        </p>
        <div class="controls">
          <button class="button" @click=${action(() => advance(10))}>+10 minutes</button>
          <button class="button" @click=${action(() => advance(24 * 60))}>+1 day</button>
          <button class="button" @click=${action(() => setClock(new Date()))}>Back to now</button>
        </div>
        <form class="controls" @submit=${action(({ target }) => setClock(target.now.value))}>
          <input type="datetime-local" name="now" aria-label="Date and time" required />
          <button class="button primary">Set</button>
        </form>
      </div>
    `,
  );

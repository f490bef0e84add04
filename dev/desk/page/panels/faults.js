import { html } from 'lit-html';
import { panel } from '../parts.js';
import { action, call } from '../store.js';

const armedRow = ({ operation, fault, times }) => html`
  <div class="row">
    <span><strong>${operation}: ${fault}</strong></span>
    <span class="tag sun">${times} to go</span>
  </div>
`;

function faultOptions(knownFaults) {
  const byOperation = Object.groupBy(knownFaults, ({ operation }) => operation);
  const option = ({ operation, fault, description }) => html`
    <option value="${operation} ${fault}">${operation}: ${description}</option>
  `;
  return Object.entries(byOperation).map(
    ([operation, faults]) => html`<optgroup label=${operation}>${faults.map(option)}</optgroup>`,
  );
}

function addFault({ target: form }) {
  const [operation, fault] = form.fault.value.split(' ');
  return call('POST', '/gateway/faults', { operation, fault, times: form.times.valueAsNumber });
}

export const faultsPanel = ({ knownFaults, armedFaults }) =>
  panel(
    { title: 'Gateway faults', note: 'Make its next calls go wrong.' },
    html`
      <form class="faults" @submit=${action(addFault)}>
        <label>
          Fault
          <select name="fault">
            ${faultOptions(knownFaults)}
          </select>
        </label>
        <div class="controls">
          <label>Times <input type="number" name="times" value="1" min="1" required /></label>
          <button class="button primary">Add fault</button>
          <button
            type="button"
            class="button"
            ?hidden=${armedFaults.length === 0}
            @click=${action(() => call('DELETE', '/gateway/faults'))}
          >
            Clear all
          </button>
        </div>
      </form>
      ${armedFaults.map(armedRow)}
    `,
  );

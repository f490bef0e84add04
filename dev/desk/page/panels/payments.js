import { html } from 'lit-html';
import { money, panel } from '../parts.js';

const STATUSES = {
  requires_payment_method: ['Waiting for a card', 'sun'],
  requires_customer_action: ['In 3-D Secure', 'sun'],
  requires_capture: ['Authorised', 'sea'],
  succeeded: ['Paid', 'ok'],
  failed: ['Refused', 'danger'],
  cancelled: ['Voided', 'mute'],
};

function describeStatus({ status, capturedCents, refundedCents }) {
  if (refundedCents > 0) {
    return [refundedCents < capturedCents ? 'Partly refunded' : 'Refunded', 'sea'];
  }
  return STATUSES[status] ?? [status.replaceAll('_', ' '), 'mute'];
}

const amountCell = (cents) => html`<td class="figures">${cents === 0 ? '–' : money(cents)}</td>`;

const nameCell = (name, reference) => html`
  <th scope="row">
    <strong>${name ?? 'No establishment'}</strong><span class="note">${reference}</span>
  </th>
`;

function table(headings, rows) {
  if (rows.length === 0) {
    return html`<p class="empty note">No payments yet. Book a spot with a test card.</p>`;
  }
  return html`
    <div class="scroller" tabindex="0">
      <table>
        <thead>
          <tr>
            ${headings.map((heading) => html`<th class="note" scope="col">${heading}</th>`)}
          </tr>
        </thead>
        <tbody>
          ${rows}
        </tbody>
      </table>
    </div>
  `;
}

function paymentRow(payment) {
  const [status, tone] = describeStatus(payment);
  return html`
    <tr>
      ${nameCell(payment.establishmentName, payment.id)}
      <td><span class="tag ${tone}">${status}</span></td>
      ${[payment.amountCents, payment.capturedCents, payment.refundedCents].map(amountCell)}
    </tr>
  `;
}

function change(cents) {
  if (cents === 0) return '–';
  const [sign, tone] = cents > 0 ? ['+', 'ok'] : ['−', 'sun'];
  return html`<span class="tag ${tone}">${sign}${money(Math.abs(cents))}</span>`;
}

const payoutRow = (payout) => html`
  <tr>
    ${nameCell(payout.establishmentName, payout.payoutAccount)}
    <td>${change(payout.sinceStartCents)}</td>
    ${[payout.capturedCents, payout.refundedCents, payout.balanceCents].map(amountCell)}
  </tr>
`;

export const paymentsPanel = ({ latestPayments }) =>
  panel(
    { title: 'Latest payments', note: 'As the card gateway sees them, newest first.' },
    table(
      ['Establishment', 'Status', 'Amount', 'Captured', 'Refunded'],
      latestPayments.map(paymentRow),
    ),
  );

export const payoutsPanel = ({ payouts }) =>
  panel(
    { title: 'Payout accounts', note: 'What each establishment has received by card.' },
    table(
      ['Establishment', 'Since start', 'Captured', 'Refunded', 'Balance'],
      payouts.map(payoutRow),
    ),
  );

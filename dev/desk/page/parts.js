import { html } from 'lit-html';

const euros = new Intl.NumberFormat('en', { style: 'currency', currency: 'EUR' });

export const money = (cents) => euros.format(cents / 100);

export const moment = (instant, options) => new Date(instant).toLocaleString('en-GB', options);

export const panel = ({ title, note, aside }, content) => html`
  <section class="panel" aria-label=${title}>
    <header>
      <div>
        <h2>${title}</h2>
        <p class="note">${note}</p>
      </div>
      ${aside}
    </header>
    ${content}
  </section>
`;

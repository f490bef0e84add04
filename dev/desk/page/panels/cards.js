import { html } from 'lit-html';
import { panel } from '../parts.js';
import { action, copy } from '../store.js';

const cardRow = ({ number, description }) => html`
  <button class="row" @click=${action(() => copy(number, 'Card number'))}>
    <span>
      <strong class="figures">${number.match(/.{1,4}/g).join(' ')}</strong>
      <span class="note">${description}</span>
    </span>
    <span class="tag sea">Copy</span>
  </button>
`;

export const cardsPanel = ({ cards }) =>
  panel(
    { title: 'Test cards', note: 'Any future expiry date and any security code.' },
    cards.map(cardRow),
  );

import { readFileSync } from 'node:fs';
import { formatMoney, pickLanguage } from '@battigia/rules';
import Mustache from 'mustache';
import { THEME_VARIABLES } from '../../theme-css.js';
import { TEXTS } from './texts.js';

const read = (name) => readFileSync(new URL(`${name}.html`, import.meta.url), 'utf8');

const LAYOUT = read('layout');
const PAGES = { card: read('card'), challenge: read('challenge'), status: read('status') };

// A page that shows no form to an unpaid payment does so because its link has expired.
const OUTCOMES = {
  requires_payment_method: 'expired',
  requires_confirmation: 'expired',
  expired: 'expired',
  requires_capture: 'accepted',
  succeeded: 'accepted',
  failed: 'failed',
  cancelled: 'cancelled',
  cancelled_post_capture: 'cancelled',
};

const languageOf = ({ locale }) => pickLanguage([locale]);

function render(name, view) {
  return Mustache.render(LAYOUT, { ...view, name, theme: THEME_VARIABLES }, { page: PAGES[name] });
}

export function renderPage(name, payment) {
  const { sellerName, description, amountCents } = payment;
  const language = languageOf(payment);
  const amount = formatMoney(amountCents, language);
  return render(name, { language, text: TEXTS[language][name], sellerName, description, amount });
}

export function renderStatus(payment) {
  const language = languageOf(payment);
  const outcome = OUTCOMES[payment.status] ?? 'waiting';
  return render('status', { language, text: TEXTS[language].status[outcome], outcome });
}

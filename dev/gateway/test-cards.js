export const DECLINED = { code: 'card_declined', message: 'Your card was declined.' };

const NO_FUNDS = { code: 'insufficient_funds', message: 'Your card has insufficient funds.' };

const CARDS = [
  { number: '4242424242424242', description: 'Pays' },
  { number: '4000000000000002', description: 'Is declined', refusal: DECLINED },
  { number: '4000000000009995', description: 'Lacks funds', refusal: NO_FUNDS },
  { number: '4000000000003220', description: 'Asks for 3-D Secure', challenges: true },
];

export const TEST_CARDS = CARDS.map(({ number, description }) => ({ number, description }));

export function findCard(number) {
  const digits = String(number).replace(/\s/g, '');
  return CARDS.find((card) => card.number === digits) ?? { refusal: DECLINED };
}

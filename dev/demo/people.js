import { LOGINS } from '../logins.js';
import { BEACHES, HOME_BEACH, NEWCOMER } from './beaches.js';
import { demoId } from './chance.js';

const FIRST_NAMES = `Alessia Andrea Anna Beatrice Chiara Elena Enrico Federica Francesco Giorgio
  Ilaria Lorenzo Luca Martina Matteo Paolo Roberta Sara Stefano Tommaso`.split(/\s+/);

const SURNAMES = `Amato Barbieri Bellini Caruso Conti D’Angelo Esposito Fontana Galli Greco Keller
  Marchetti Moretti Pellegrini Rinaldi Sanna Serra Vitale`.split(/\s+/);

const person = ({ name, email }) => ({ id: demoId(email), name, email });

function guest(firstName, surname) {
  const mailbox = `${firstName}.${surname}`.toLowerCase().replace('’', '');
  // No Italian area code begins with 00, so this number rings nobody.
  const phone = `+39 000 555 ${10 + FIRST_NAMES.indexOf(firstName)}${10 + SURNAMES.indexOf(surname)}`;
  const name = `${firstName} ${surname}`;
  return { ...person({ name, email: `${mailbox}@guests.battigia.test` }), phone };
}

export const TRAVELLER = person(LOGINS.traveller);
export const SUBSCRIBER = person(LOGINS.subscriber);
export const GUESTS = FIRST_NAMES.flatMap((name) =>
  SURNAMES.map((surname) => guest(name, surname)),
);

const ALL_BEACHES = [...BEACHES, NEWCOMER];

const COLLEAGUES = {
  manager: person({ name: 'Nicola Bertoni', email: 'nicola@battigia.test' }),
  staff: person({ name: 'Irene Pardini', email: 'irene@battigia.test' }),
};

export function ownerOf({ key }) {
  if (key === HOME_BEACH) return person(LOGINS.manager);
  const index = ALL_BEACHES.findIndex((beach) => beach.key === key);
  return person({
    name: `${FIRST_NAMES[index]} ${SURNAMES.at(-index)}`,
    email: `${key}@battigia.test`,
  });
}

/** Who works there, by role. */
export const staffOf = (beach) => ({
  owner: ownerOf(beach),
  ...(beach.key === HOME_BEACH && COLLEAGUES),
});

export function profileRows(createdAt) {
  const staff = ALL_BEACHES.flatMap((beach) => Object.values(staffOf(beach)));
  return [TRAVELLER, SUBSCRIBER, person(LOGINS.operator), ...staff, ...GUESTS].map(
    ({ id, name, email }) => ({ id, email, displayName: name, createdAt }),
  );
}

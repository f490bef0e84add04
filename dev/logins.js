/** The people whom the dev desk signs in with one tap. The demo data gives each a history. */
export const LOGINS = {
  traveller: {
    email: 'traveller@battigia.test',
    name: 'Giulia Ferri',
    about: 'Has a past booking, and a stay at Bagno Ponentino coming up',
  },
  subscriber: {
    email: 'subscriber@battigia.test',
    name: 'Carlo Benedetti',
    about: 'Has B7 at Bagno Ponentino for the season, and credit',
  },
  manager: {
    email: 'manager@battigia.test',
    name: 'Marta Lucchesi',
    about: 'Owns and runs Bagno Ponentino',
    usesOffice: true,
  },
  operator: {
    email: 'operator@battigia.test',
    name: 'Davide Orsini',
    about: 'Approves establishments for the network',
    usesOffice: true,
  },
};

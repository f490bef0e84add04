export const ESTABLISHMENT = {
  id: 'maestrale',
  name: 'Bagno Maestrale',
  town: 'Viareggio',
  address: 'Lungomare 48',
  lat: 43.8742,
  lng: 10.2372,
  amenities: [],
  timeZone: 'Europe/Rome',
  seasonStart: '2027-05-15',
  seasonEnd: '2027-09-20',
  today: '2027-07-13',
  photos: ['https://api.battigia.test/photos/1', 'https://api.battigia.test/photos/2'],
};

export const LISTING = { ...ESTABLISHMENT, priceFromCents: 1800, freeSpots: 42, matchGrade: 0 };

const SPOTS = ['free', 'free', 'taken'].map((state, index) => ({
  id: `c${index + 4}`,
  label: `C${index + 4}`,
  row: 3,
  col: 2 * index + 1,
  loungers: 2,
  priceCents: 2500,
  state,
}));

const deadlineOf = (day) => `2027-07-${day - 1}T16:00:00Z`;

export const bookingOn = (day, facts) => ({
  id: `booking-${day}`,
  orderId: 'order-1',
  spotId: 'c4',
  spotLabel: 'C4',
  row: 3,
  loungers: 2,
  date: `2027-07-${day}`,
  amountCents: 2500,
  status: 'confirmed',
  qr: `BATTIGIA:B:TOKEN${day}`,
  shortCode: 'K7M4QX',
  cancellableUntil: deadlineOf(day),
  refundStatus: null,
  ...facts,
});

export const orderThatIs = (status, facts) => ({
  id: 'order-1',
  status,
  createdAt: '2027-07-13T08:00:00Z',
  expiresAt: '2027-07-13T08:10:00Z',
  today: ESTABLISHMENT.today,
  establishment: ESTABLISHMENT,
  bookings: [bookingOn(14, { status: status === 'capturing' ? 'held' : status })],
  ...facts,
});

export const BEACH_ROUTES = {
  'GET /establishments/maestrale': () => ESTABLISHMENT,
  'GET /establishments/maestrale/spots': ({ params }) => ({
    date: params.date,
    dayState: params.date === '2027-07-16' ? 'closed' : 'open',
    spots: SPOTS,
  }),
  'GET /establishments/maestrale/stay-spots': () => ({ spots: SPOTS }),
  'GET /establishments/maestrale/availability': () => ({
    spots: SPOTS.slice(0, 1),
    days: [13, 14, 15].map((day) => ({
      date: `2027-07-${day}`,
      dayState: 'open',
      cancellableUntil: deadlineOf(day),
      offers: [{ spotId: 'c4', priceCents: 2500, state: 'free' }],
    })),
  }),
};

export const ESTABLISHMENT = {
  id: 'ponentino',
  name: 'Bagno Ponentino',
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

export const SPOTS = [
  { label: 'B7', row: 2, col: 5, dayPriceCents: 4000 },
  { label: 'C4', row: 3, col: 1, dayPriceCents: 2500 },
  { label: 'C5', row: 3, col: 3, dayPriceCents: 2500 },
  { label: 'D5', row: 4, col: 3, dayPriceCents: 2000 },
].map((spot) => ({ ...spot, id: spot.label.toLowerCase(), loungers: 2, soldOnline: true }));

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

const USUAL = {
  name: 'Bagno',
  town: 'Viareggio',
  address: 'Lungomare 1',
  lat: 43.86,
  lng: 10.24,
  seasonStart: '2027-05-15',
  seasonEnd: '2027-09-15',
  active: true,
  payoutAccount: 'pro_coast',
};

const ONLY_SPOT = { label: 'A1', labelKey: 'A1', row: 1, col: 1, dayPriceCents: 2000 };

/** Lists many beaches at once, each with one spot, which is free unless the beach `isFull`. */
export async function listBeaches({ db, clock }, beaches) {
  const rows = await db
    .insertInto('establishments')
    .values(beaches.map(({ isFull, ...facts }) => ({ ...USUAL, createdAt: clock.now(), ...facts })))
    .returning(['id', 'name', 'lat', 'lng'])
    .execute();
  const spots = rows.map(({ id }, index) => ({
    ...ONLY_SPOT,
    establishmentId: id,
    soldOnline: !beaches[index].isFull,
  }));
  await db.insertInto('spots').values(spots).execute();
  return rows;
}

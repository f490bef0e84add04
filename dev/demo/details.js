// What the invented establishments say of themselves. No line answers a number that starts with 000.

const USUAL = ['bar', 'showers', 'cabins'];

const OWN = {
  ponentino: {
    description:
      'Run by the same family for three generations, a short walk from the pier. The sand is wide and the water stays shallow for fifty metres. Lunch is served under the pergola.',
    amenities: ['bar', 'restaurant', 'showers', 'cabins', 'wifi', 'play_area', 'accessible'],
  },
  tamerici: {
    description: 'Thirty umbrellas behind a row of tamarisks, with a bowl of water under each.',
    amenities: [...USUAL, 'parking', 'dogs'],
  },
  pigna: {
    description: 'Sixteen large tents set well apart, a salt-water pool, and the mountains behind.',
    amenities: ['bar', 'restaurant', 'showers', 'cabins', 'parking', 'wifi', 'pool'],
  },
  aquiloni: {
    description: 'A big, lively beach for families, with games every afternoon.',
    amenities: [...USUAL, 'wifi', 'pool', 'play_area', 'dogs', 'accessible'],
  },
  vele: { amenities: [...USUAL, 'play_area', 'accessible'] },
  scogli: { description: 'Eight umbrellas in a cove, ninety steps down.', amenities: ['showers'] },
  pizzica: { amenities: ['bar', 'restaurant', 'showers', 'parking', 'wifi'] },
  elicriso: { amenities: [...USUAL, 'parking', 'dogs'] },
};

export const detailsOf = (key) => ({
  phone: '+39 000 123 4567',
  openingHours: '8:00 – 19:30',
  amenities: USUAL,
  ...OWN[key],
});

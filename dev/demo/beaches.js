// Invented establishments, each on the real shore of a real town.
//
//   blocks      umbrellas per row, from left to right, with a walkway between two blocks
//   rowPrices   euros a day, row by row from the sea
//   deskOnly    spots that are not sold online
//   scenes      seeds of the drawings that serve as photos: one beach at three times of day
//   occupancy   the share of the spots on sale that is booked on a busy day

/** Where the dev desk's manager works, its subscriber has a spot and its traveller is going. */
export const HOME_BEACH = 'ponentino';

export const BEACHES = [
  {
    key: 'ponentino',
    name: 'Bagno Ponentino',
    place: { town: 'Viareggio', address: 'Lungomare 48', lat: 43.8742, lng: 10.2372 },
    plan: {
      blocks: [3, 4, 4, 3],
      rowPrices: [35, 30, 25, 25, 22, 20, 20, 18],
      deskOnly: /^(A[12]|F[56])$/,
    },
    scenes: [396, 80, 1404],
    subscribers: 22,
    occupancy: 0.52,
  },
  {
    key: 'tamerici',
    name: 'Lido delle Tamerici',
    place: { town: 'Lido di Camaiore', address: 'Viale del Mare 112', lat: 43.9012, lng: 10.2172 },
    plan: { blocks: [3, 3], rowPrices: [38, 32, 28, 25, 25] },
    scenes: [878, 3274, 5750],
    subscribers: 12,
    occupancy: 0.85,
  },
  {
    key: 'pigna',
    name: 'Bagno La Pigna d’Oro',
    place: { town: 'Forte dei Marmi', address: 'Via delle Dune 7', lat: 43.9545, lng: 10.168 },
    plan: { blocks: [2, 2], rowPrices: [120, 95, 80, 70], loungers: 4, deskOnly: /^A[23]$/ },
    scenes: [30212, 14136, 7791],
    subscribers: 3,
    occupancy: 0.3,
  },
  {
    key: 'aquiloni',
    name: 'Spiaggia degli Aquiloni',
    place: { town: 'Rimini', address: 'Lungomare 210', lat: 44.064, lng: 12.588 },
    plan: {
      blocks: [6, 8, 8, 6],
      rowPrices: [28, 24, 22, 20, 18, 18, 16, 16, 15, 15],
      deskOnly: /^[A-J]2[78]$/,
    },
    scenes: [1101, 2475, 734],
    subscribers: 30,
    occupancy: 0.15,
  },
  {
    key: 'vele',
    name: 'Bagno Vele d’Ocra',
    place: { town: 'Cesenatico', address: 'Viale delle Vele 31', lat: 44.1966, lng: 12.4112 },
    plan: { blocks: [4, 4], rowPrices: [26, 22.5, 20, 17.5, 17.5, 16], runningNumbers: true },
    scenes: [2491, 1127, 670],
    subscribers: 6,
    occupancy: 0.25,
  },
  {
    key: 'gozzo',
    name: 'Bagni del Gozzo Blu',
    place: { town: 'Alassio', address: 'Passeggiata a Mare 19', lat: 44.0035, lng: 8.1715 },
    plan: { blocks: [6, 6], rowPrices: [48, 40, 34], deskOnly: /^A\d+$/ },
    scenes: [6562, 2987, 8466],
    subscribers: 4,
    occupancy: 0.35,
  },
  {
    key: 'scogli',
    name: 'Caletta dei Tre Scogli',
    place: {
      town: 'Monterosso al Mare',
      address: 'Scalinata della Cala 3',
      lat: 44.145,
      lng: 9.6475,
    },
    plan: { blocks: [4], rowPrices: [45, 38] },
    scenes: [863, 7533, 724],
    subscribers: 0,
    occupancy: 0.4,
  },
  {
    key: 'fratino',
    name: 'Lido del Fratino',
    place: { town: 'Lido di Jesolo', address: 'Accesso al Mare 14', lat: 45.5025, lng: 12.6432 },
    plan: { blocks: [5, 5], rowPrices: [27, 24, 21, 21, 19, 19, 17] },
    scenes: [492, 4052, 4905],
    subscribers: 5,
    occupancy: 0,
    opensInDays: 21,
  },
  {
    key: 'ulisse',
    name: 'Lido Remo di Ulisse',
    place: { town: 'Sperlonga', address: 'Via del Litorale 56', lat: 41.2605, lng: 13.4265 },
    plan: { blocks: [3, 3], rowPrices: [34, 30, 26, 24, 22], deskOnly: /^E[1-3]$/ },
    scenes: [3373, 1357, 1032],
    subscribers: 4,
    occupancy: 0.25,
  },
  {
    key: 'pizzica',
    name: 'Lido Pizzica e Sale',
    place: { town: 'Gallipoli', address: 'Litoranea Sud 88', lat: 40.03, lng: 18.0183 },
    plan: { blocks: [2, 4, 2], rowPrices: [42, 35, 30, 26, 24] },
    scenes: [18670, 8268, 17184],
    subscribers: 3,
    occupancy: 0.3,
  },
  {
    key: 'zagara',
    name: 'Lido Fior di Zagara',
    place: { town: 'Cefalù', address: 'Lungomare 27', lat: 38.0355, lng: 14.014 },
    plan: { blocks: [3, 3], rowPrices: [30, 25, 20, 20] },
    scenes: [2870, 4413, 2223],
    subscribers: 2,
    occupancy: 0.25,
  },
  {
    key: 'elicriso',
    name: 'Spiaggia dell’Elicriso',
    place: { town: 'Alghero', address: 'Viale della Pineta 5', lat: 40.5745, lng: 8.3162 },
    plan: { blocks: [4, 2], rowPrices: [36, 32, 28, 24] },
    scenes: [1186, 2118, 3922],
    subscribers: 2,
    occupancy: 0.2,
  },
];

/** It has just joined, and waits for the operator's approval. */
export const NEWCOMER = {
  key: 'salmastro',
  name: 'Lido Vento Salmastro',
  place: { town: 'Follonica', address: 'Viale Italia 210', lat: 42.9298, lng: 10.7421 },
  plan: { blocks: [4, 4], rowPrices: [28, 24, 22, 20] },
  scenes: [2027],
  subscribers: 0,
};

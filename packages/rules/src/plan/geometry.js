export function groupByRow(spots) {
  const rows = new Map();
  for (const spot of spots) {
    if (!rows.has(spot.row)) rows.set(spot.row, []);
    rows.get(spot.row).push(spot);
  }
  return rows;
}

/** Lays rows, or columns, end to end. Each run of unused numbers between two becomes one walkway. */
function placeTracks(numbers, sizeOf, walkwaySize) {
  const used = [...new Set(numbers)].sort((a, b) => a - b);
  const starts = new Map();
  const walkways = [];
  let length = 0;
  used.forEach((number, index) => {
    if (index > 0 && number - used[index - 1] > 1) {
      walkways.push(length);
      length += walkwaySize;
    }
    starts.set(number, length);
    length += sizeOf(number);
  });
  return { starts, walkways, length };
}

/**
 * Where everything on a beach plan lies, measured from the corner by the sea.
 * `rowHeight` is asked with the spots of each row.
 */
export function layOutPlan(spots, { spotWidth, rowHeight, walkwaySize }) {
  const spotsByRow = groupByRow(spots);
  const heightOf = (row) => rowHeight(spotsByRow.get(row));
  const columns = spots.map((spot) => spot.col);
  const across = placeTracks(columns, () => spotWidth, walkwaySize);
  const down = placeTracks(spotsByRow.keys(), heightOf, walkwaySize);
  const place = (spot) => ({ spot, left: across.starts.get(spot.col), width: spotWidth });

  return {
    width: across.length,
    height: down.length,
    walkwaysToSea: across.walkways,
    walkwaysAlongSea: down.walkways,
    rows: [...down.starts].map(([row, top]) => ({
      row,
      top,
      height: heightOf(row),
      spots: spotsByRow.get(row),
      places: spotsByRow.get(row).map(place),
    })),
  };
}

/** The rows that reach into an area, each with only those of its places that do. */
export function rowsWithin(plan, { left, right, top, bottom }) {
  const isAcross = (place) => place.left < right && place.left + place.width > left;
  return plan.rows
    .filter((row) => row.top < bottom && row.top + row.height > top)
    .map((row) => ({ ...row, places: row.places.filter(isAcross) }));
}

export function spotCentre(plan, spotId) {
  for (const row of plan.rows) {
    const place = row.places.find(({ spot }) => spot.id === spotId);
    if (place) return { x: place.left + place.width / 2, y: row.top + row.height / 2 };
  }
  return null;
}

/** The letters that most of a row's labels start with (`C` for C1, C2, 12bis), or else its number. */
export function rowName(spots) {
  const prefixes = spots.map(({ label }) => /^[A-Za-z]{1,3}(?=[ -]?\d)/.exec(label)?.[0]).sort();
  const middle = prefixes[Math.floor(prefixes.length / 2)];
  const isMajority = prefixes.filter((prefix) => prefix === middle).length > prefixes.length / 2;
  return middle && isMajority ? middle : String(spots[0].row);
}

/** The lowest price among a row's spots that are sold online, and whether others cost more. */
export function rowPrice(spots) {
  const prices = spots.filter((spot) => spot.state !== 'not_online').map((spot) => spot.priceCents);
  if (prices.length === 0) return null;
  return { fromCents: Math.min(...prices), isMixed: new Set(prices).size > 1 };
}

/** The spot one step `across` its row, or the nearest one a row further `down`. */
export function spotBeside(plan, spot, { across = 0, down = 0 }) {
  const row = plan.rows[plan.rows.findIndex((each) => each.row === spot.row) + down];
  const distance = (other) => Math.abs(other.col - spot.col);
  return row?.spots
    .filter((other) => !across || Math.sign(other.col - spot.col) === across)
    .sort((a, b) => distance(a) - distance(b))[0];
}

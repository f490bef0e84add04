const DEGREES = String.raw`(-?\d{1,3}\.\d+)`;

// The pin comes before the centre of the view, since a link may hold both.
const LINK_PATTERNS = [
  String.raw`.*!3d${DEGREES}!4d${DEGREES}`,
  String.raw`mlat=${DEGREES}&mlon=${DEGREES}`,
  String.raw`(?:[?&](?:q|query|ll|coordinate|destination|daddr|cp)=|/place/|/search/)${DEGREES}[,~]\+?${DEGREES}`,
  String.raw`(?:@|geo:)${DEGREES},${DEGREES}`,
  String.raw`map=[\d.]+/${DEGREES}/${DEGREES}`,
].map((pattern) => new RegExp(pattern));

const isInItaly = (lat, lng) => lat > 35 && lat < 47.2 && lng > 6.5 && lng < 18.6;

function onEarth(lat, lng) {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : { problem: 'unreadable' };
}

function readLink(link) {
  const plain = link
    .replace(/%2C/gi, ',')
    .replace(/%7E/gi, '~')
    .replace(/%20|\s/g, '');
  const match = LINK_PATTERNS.map((pattern) => pattern.exec(plain)).find(Boolean);
  return match ? onEarth(Number(match[1]), Number(match[2])) : { problem: 'link' };
}

/** The numbers of the two angles, or null where nothing says which belong together. */
function splitAngles(numbers, hasLetters) {
  const marked = numbers.findIndex((number, index) => index > 0 && number.endsWith('°'));
  const isHalved = numbers.length === 2 || (hasLetters && numbers.length % 2 === 0);
  if (marked < 0 && !isHalved) return null;
  const second = marked < 0 ? numbers.length / 2 : marked;
  const angles = [numbers.slice(0, second), numbers.slice(second)];
  // A whole degree is a hundred kilometres, so a comma has been taken for the wrong thing.
  return angles.every((parts) => parts.length > 1 || /[.,]/.test(parts[0])) ? angles : null;
}

function toDegrees(parts) {
  const [degrees, minutes = 0, seconds = 0] = parts.map((part) =>
    Math.abs(parseFloat(part.replace(',', '.'))),
  );
  if (parts.length > 3 || minutes >= 60 || seconds >= 60) return NaN;
  return (parts[0].startsWith('-') ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

function byLetters(angles, letters) {
  const along = (positive, negative) =>
    letters.includes(positive)
      ? angles[letters.indexOf(positive)]
      : -Math.abs(angles[letters.indexOf(negative)]);
  return onEarth(along('N', 'S'), along('E', 'W'));
}

function readCoordinates(typed) {
  const text = typed
    .replace(/^lat[a-z]*[.:]*(.*?)l(?:on|ng)[a-z]*[.:]*/i, '$1 ')
    .replace(/\s*[°º˚]/g, '°')
    .replace(/−/g, '-')
    .toUpperCase()
    // West is "ovest" in Italian.
    .replace('O', 'W');
  const letters = text.match(/\p{L}/gu) ?? [];
  const numbers = text.match(/-?\d+(?:[.,]\d+)?°?/g);
  if (!numbers || !/^([NSEW]{2})?$/.test(letters.join(''))) return { problem: 'unreadable' };

  const angles = splitAngles(numbers, letters.length > 0)?.map(toDegrees);
  if (!angles) return { problem: 'ambiguous' };
  if (letters.length > 0) return byLetters(angles, letters);
  const [lat, lng] = angles;
  return isInItaly(lng, lat) ? { problem: 'swapped' } : onEarth(lat, lng);
}

/**
 * Reads a position as people copy it: `43.86, 10.24`, `43,86 10,24`, `43°51'36"N 10°14'24"E` or a
 * map's link. Gives `{ lat, lng }`, or a `{ problem }`: empty, ambiguous, swapped, unreadable, or
 * link when one holds no coordinates.
 */
export function readPosition(typed) {
  const text = typed.trim();
  if (!text) return { problem: 'empty' };
  return /^geo:|[a-z]\.[a-z]+\//i.test(text) ? readLink(text) : readCoordinates(text);
}

/** `43.8661° N, 10.2435° E`, which `readPosition` reads back in every language. */
export function formatPosition({ lat, lng }) {
  const angle = (degrees) =>
    Math.abs(degrees)
      .toFixed(6)
      .replace(/0{1,4}$/, '');
  return `${angle(lat)}° ${lat < 0 ? 'S' : 'N'}, ${angle(lng)}° ${lng < 0 ? 'W' : 'E'}`;
}

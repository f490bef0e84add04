export const TOP_ROWS = 50;

// A heading is compared without its accents, punctuation and little words. Where two columns could
// be the same field, the heading that comes first here wins.
const HEADINGS = {
  name: `nomecognome cognomenome fullname nomecompleto namesurname nominativo name nome firstname
    givenname forename names nomi intestatario titolare holder abbonato abbonati subscriber cliente
    clienti customer client guest ospite member socio`,
  surname: 'surname cognome lastname familyname',
  email: 'email mail postaelettronica posta',
  spot: `spot posto ombrellone postoombrellone postazione umbrella ombr omb parasol sunshade tenda
    piazzola place posizione`,
  row: 'row fila',
  from: `from dal da inizio start starts begin begins decorrenza firstday primogiorno dalgiorno
    iniziale arrivo arrival`,
  to: `to al a fine end ends until till scadenza finoal finoa termine expiry expires lastday
    ultimogiorno algiorno finale partenza departure`,
  number: `#abbonamento #subscription #abb #tessera tessera #card card #membership #pass #abbonato
    #subscriber #member #cliente #customer #socio # #contratto`,
  phone:
    'phone telephone telefono cellulare mobile mobilephone cellphone cell tel telefonico telcell recapito',
};

const wordsIn = (text) => text.split(/\s+/);

const NUMBER_WORDS = wordsIn('number numero num nr no n nro codice cod code id #');
const LITTLE_WORDS = wordsIn(`and of the di del della dell data date indirizzo address label valid
  valido validita season stagione periodo period contact contatto`);
const SUBJECT_WORDS = wordsIn(`abbonamento abb subscription abbonato subscriber cliente customer
  client guest holder member titolare recapito assegnato`);

const MEANINGS = new Map(
  Object.entries(HEADINGS).flatMap(([field, headings]) =>
    wordsIn(headings).map((heading, rank) => [heading, { field, rank }]),
  ),
);

const without = (words, unwanted) => words.filter((word) => !unwanted.includes(word));

const SPOT_LABEL = /^[a-z]{1,2}\W?\d/i;

function meaningOf(heading) {
  if (SPOT_LABEL.test(heading)) return null;
  const plain = heading
    .slice(0, 100)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .normalize('NFD')
    .toLowerCase()
    .replace(/\p{M}|[([].*[)\]]| e(?= (?!mail))/gu, '');
  const words = without(plain.match(/[a-z]+|#/g) ?? [], LITTLE_WORDS);
  const nouns = without(words, NUMBER_WORDS);
  const readings = [
    nouns.length < words.length && `#${nouns.join('')}`,
    nouns.join(''),
    without(nouns, SUBJECT_WORDS).join(''),
  ];
  const meaning = readings.map((reading) => MEANINGS.get(reading)).find(Boolean);
  // "N." or "ID" alone is more often a count of the rows than the subscription's number.
  const isCounter = nouns.length === 0 && !/^num/.test(words[0]);
  return meaning && isCounter ? { ...meaning, rank: Infinity } : meaning;
}

/** The row near the top that names the most fields, and at least two. */
export function findHeader(rows) {
  const fieldCountOf = (cells) =>
    new Set(cells.flatMap((cell) => meaningOf(cell)?.field ?? [])).size;
  return rows
    .slice(0, TOP_ROWS)
    .map((row) => ({ ...row, fieldCount: fieldCountOf(row.cells) }))
    .filter(({ fieldCount }) => fieldCount >= 2)
    .sort((a, b) => b.fieldCount - a.fieldCount)[0];
}

/** The field of each heading, or null. Two equally good headings both get it, for a person to settle. */
export function matchColumns(headings) {
  const meanings = headings.map(meaningOf);
  const isBest = ({ field, rank }) =>
    !meanings.some((other) => other?.field === field && other.rank < rank);
  return meanings.map((meaning) => (meaning && isBest(meaning) ? meaning.field : null));
}

/** What two spellings of one spot label have in common: `b 7` is `B7`. */
export function labelKey(label) {
  return label.replace(/\s/g, '').toUpperCase();
}

/** Rows are lettered from the sea as a spreadsheet letters its columns: A … Z, AA, AB … */
export function rowLetters(row) {
  const letter = String.fromCharCode(65 + ((row - 1) % 26));
  return row > 26 ? rowLetters(Math.floor((row - 1) / 26)) + letter : letter;
}

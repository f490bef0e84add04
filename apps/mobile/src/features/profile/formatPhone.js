/** Groups an Italian number as it is read aloud. Any other stays in its international form. */
export const formatPhone = (number) => number.replace(/^(\+39)(\d{3})(\d{3})/, '$1 $2 $3 ');

/** Keeps a typed number from breaking at its spaces. */
export const unbroken = (typed) => typed.replaceAll(' ', '\u00a0');

import Inter400 from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import Inter600 from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import Inter700 from '@fontsource/inter/files/inter-latin-700-normal.woff2';
import Inter800 from '@fontsource/inter/files/inter-latin-800-normal.woff2';

export const interFiles = { Inter400, Inter600, Inter700, Inter800 };

/** A name in another alphabet is set in the system's own type. */
export const interFamily = (weight) => `Inter${weight}, system-ui, sans-serif`;

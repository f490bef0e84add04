import { createContext, use } from 'react';

export const ScannerContext = createContext(null);

/** What both modes share: the `camera`, the `codes` that it sees and the `lookUp` of the last one. */
export const useScanner = () => use(ScannerContext);

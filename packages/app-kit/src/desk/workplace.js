import { createContext, use } from 'react';

export const WorkplaceContext = createContext(null);

/**
 * The establishment, with the account's `role` there and a `today` that keeps up. While its screen
 * `isCovered` by another, the desk's queries rest.
 */
export const useWorkplace = () => use(WorkplaceContext);

/** Browsers get no push. The inbox and the live feed serve them. */
export const pushChannel = null;

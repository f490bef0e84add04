/** Gives `[ref, isSeen]`. A phone has nothing to download, so it need not wait for a view to show. */
export const useSeen = () => [undefined, true];

/** Phones have no page around the app to describe. */
export function describePage() {}

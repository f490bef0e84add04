// The server serves the browser build, so the API is at the page's own origin unless told otherwise.
export const apiUrl = process.env.EXPO_PUBLIC_API_URL || window.location.origin;

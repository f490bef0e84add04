const NOT_OURS = [
  // Chromium logs every refused or dropped request, and journeys cause those on purpose.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  /^Service Worker registration blocked by Playwright/,
  // react-native-paper asks for the native animation driver in browsers too.
  /^Animated: `useNativeDriver` is not supported/,
];

/** Adds the uncaught errors, console errors and warnings of a browser context to `complaints`. */
export function collectComplaints(context, complaints) {
  context.on('weberror', (failure) => complaints.push(failure.error().stack));
  context.on('console', (message) => {
    const text = message.text();
    const isComplaint = ['error', 'warning'].includes(message.type());
    if (isComplaint && !NOT_OURS.some((pattern) => pattern.test(text))) complaints.push(text);
  });
}

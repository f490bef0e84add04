export const apiUrl = process.env.EXPO_PUBLIC_API_URL;

// The bundle is made after the build settings were checked, and perhaps with others.
if (!apiUrl?.startsWith('https://')) {
  throw new Error('This build has no https:// address in EXPO_PUBLIC_API_URL');
}

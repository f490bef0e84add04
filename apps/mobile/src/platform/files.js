import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const outbox = () => new Directory(Paths.cache, 'outbox');

/** Offers a file in the share sheet. It stays afterwards, since the other app may read it late. */
export async function saveFile({ name, type, text }) {
  const file = new File(outbox(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: type });
}

export async function forgetFiles() {
  if (outbox().exists) outbox().delete();
}

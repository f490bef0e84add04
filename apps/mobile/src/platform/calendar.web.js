import { saveFile } from './files';

/** A browser cannot reach a calendar, so it saves a file that any calendar opens. */
export async function addToCalendar({ fetchFile }) {
  await saveFile({ name: 'battigia.ics', type: 'text/calendar', text: await fetchFile() });
}

/** A browser cannot reach a calendar, so it saves a file that any calendar opens. */
export async function addToCalendar({ fetchFile }) {
  const file = new Blob([await fetchFile()], { type: 'text/calendar' });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = 'battigia.ics';
  link.click();
  URL.revokeObjectURL(link.href);
}

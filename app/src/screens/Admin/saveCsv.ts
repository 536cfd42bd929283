import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createTimer, systemClock } from '../../services/timing';

/** Android's share sheet can close before the chosen app has read the file. */
const KEEP_MS = 5 * 60 * 1000;

const folder = new Directory(Paths.cache, 'exports');
const erase = (): void => {
  if (folder.exists) folder.delete();
};
const eraseLater = createTimer(systemClock, erase);

/** Offers the file to the share sheet, and erases the phone's copy soon after. */
export const saveCsv = async (fileName: string, text: string): Promise<void> => {
  eraseLater.clear();
  erase();
  folder.create();
  try {
    const file = new File(folder, fileName);
    file.create();
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  } finally {
    eraseLater.set(KEEP_MS);
  }
};

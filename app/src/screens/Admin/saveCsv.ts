import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Offers the file to the share sheet, and leaves no copy of it on the phone. */
export const saveCsv = async (fileName: string, text: string): Promise<void> => {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  try {
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  } finally {
    file.delete();
  }
};

/** A number as people write it, as a `tel:` link. An extension is dialled after a pause. */
export const dialLink = (number: string): string => {
  const keys = number.replace(/(?<=\d[\s).,-]*)(extension|ext|x)/i, ',').replace(/[^\d+*#,;]/g, '');
  return `tel:${keys.replaceAll('#', '%23')}`;
};

const THIS_DEVICE = ['localhost', '127.0.0.1'];

/** An address as people type it, as a base URL. Throws a sentence where it cannot be one. */
export const parseServerAddress = (typed: string): string => {
  const text = typed.trim();
  let url: URL | undefined;
  try {
    url = new URL(text.includes('://') ? text : `https://${text}`);
  } catch {
    // Refused below, with every other address that is not a web address.
  }
  if (!url || !['http:', 'https:'].includes(url.protocol) || url.username || /\s/.test(text)) {
    throw new Error('Enter the server’s address, such as alerts.example.org.');
  }
  if (url.protocol === 'http:' && !THIS_DEVICE.includes(url.hostname)) {
    throw new Error('Use an https:// address. Resident data is never sent unencrypted.');
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
};

import { vi } from 'vitest';

const opened = vi.hoisted(
  () => ((globalThis as { sockets?: Map<string, unknown[]> }).sockets ??= new Map()),
);

// The real client, with a note of each socket so that a test can wait for it.
vi.mock('socket.io-client', async importOriginal => {
  const real = await importOriginal<typeof import('socket.io-client')>();
  const io = (url, options) => {
    const socket = real.io(url, options);
    opened.set(url, [...(opened.get(url) ?? []).filter(old => old.active), socket]);
    return socket;
  };
  return { ...real, io };
});

/** The sockets to an address that are connected or trying to be. */
export const socketsTo = url =>
  (opened.get(url) ?? []).filter(socket => socket.active && socket.io._readyState !== 'closed');

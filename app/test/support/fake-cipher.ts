import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const keyOf = bytes => ({ bytes, encoded: async encoding => bytes.toString(encoding) });

/** expo-crypto's AES-GCM on Node's: a 12-byte nonce, the text, then a 16-byte tag. */
export const cipher = {
  AESEncryptionKey: {
    generate: async () => keyOf(randomBytes(32)),
    import: async (text, encoding) => keyOf(Buffer.from(text, encoding)),
  },
  AESSealedData: {
    fromCombined: bytes => {
      if (!(bytes instanceof Uint8Array)) throw new Error('Android takes only bytes here');
      return { bytes, combinedSize: bytes.length, ivSize: 12, tagSize: 16 };
    },
  },
  aesEncryptAsync: async (plain, key) => {
    const nonce = randomBytes(12);
    const aes = createCipheriv('aes-256-gcm', key.bytes, nonce);
    const sealed = Buffer.concat([nonce, aes.update(plain), aes.final(), aes.getAuthTag()]);
    return { combined: async encoding => sealed.toString(encoding) };
  },
  aesDecryptAsync: async ({ bytes: sealed }, key) => {
    const aes = createDecipheriv('aes-256-gcm', key.bytes, sealed.subarray(0, 12));
    aes.setAuthTag(sealed.subarray(-16));
    // Android's buffer is sized by Cipher.getOutputSize, which is only an upper bound.
    return Buffer.concat([aes.update(sealed.subarray(12, -16)), aes.final(), Buffer.alloc(16)]);
  },
};

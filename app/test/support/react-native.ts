// All that Notifee's validators need. In development they check both platforms’ fields.
export const Platform = { OS: 'android' };
export const Image = {};
Object.assign(globalThis, { __DEV__: true });

// All that Notifee's validators import.
export const Platform = { OS: 'android' };
export const Image = {};

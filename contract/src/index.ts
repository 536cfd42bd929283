export * from './admin';
export * from './alerts';
export * from './calls';
export * from './events';
export * from './limits';
export * from './messages';
export * from './records';
export * from './session';

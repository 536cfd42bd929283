export * from './alerts';
export * from './events';
export * from './limits';
export * from './records';
export * from './session';

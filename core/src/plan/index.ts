export * from './entitlement';
export * from './limits';
export * from './permission';
export * from './usage';

export * from './colors';
export * from './map';
export * from './metrics';
export * from './typography';

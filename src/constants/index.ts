export * from './colors';
export * from './flows';
export * from './layout';
export * from './typography';

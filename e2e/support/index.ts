export * from './actions';
export * from './environment';
export * from './fixtures';
export * from './salon';
export * from './screens';
export * from './timeZones';

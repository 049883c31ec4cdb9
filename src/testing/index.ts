export * from './fakeAdapters';
export * from './fixtures';
export * from './mockApi';
export * from './render';
export * from './windowWidth';

export * from './account/index.js';
export * from './care/index.js';
export * from './family/index.js';
export * from './imports/index.js';
export * from './points/index.js';
export * from './sleep/index.js';

export { createFamily } from './createFamily.js';
export { joinFamily } from './joinFamily.js';

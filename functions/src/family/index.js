export { createFamily } from './createFamily.js';
export { joinFamily } from './joinFamily.js';
export { leaveFamily } from './leaveFamily.js';
export { resolveColourConflict } from './resolveColourConflict.js';
export { rotateFamilyCode } from './rotateFamilyCode.js';

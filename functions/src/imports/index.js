export { addImportRecords } from './addImportRecords.js';
export { finishImport } from './finishImport.js';
export { startImport } from './startImport.js';
export { undoImport } from './undoImport.js';

export const IMPORT_SOURCE_ICONS = {
  piyolog: { icon: 'file-document-outline', tone: 'bottle' },
  huckleberry: { icon: 'file-table-outline', tone: 'medicine' },
};

/** The version of the JSON export. It rises when a field is removed or changes its meaning. */
export const EXPORT_FORMAT_VERSION = 1;

/** A file is built in memory, and 40 photos are up to 28 MB of base64. */
export const PHOTOS_PER_EXPORT_FILE = 40;

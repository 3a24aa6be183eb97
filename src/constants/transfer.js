export const IMPORT_SOURCE_ICONS = {
  piyolog: { icon: 'file-document-outline', tone: 'bottle' },
  huckleberry: { icon: 'file-table-outline', tone: 'medicine' },
};

/** The version of the JSON export. It rises when a field is removed or changes its meaning. */
export const EXPORT_FORMAT_VERSION = 1;

// A JSON file is built as one string, so its size is bounded: a year of one child's records is about
// 9 MB, and 30 photos are at most 20 MB of base64.
export const MONTHS_PER_EXPORT_FILE = 12;
export const PHOTOS_PER_EXPORT_FILE = 30;

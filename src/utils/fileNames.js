/** Joins `parts` into a file name that phones and desktop systems accept. */
export function createFileName(parts, extension) {
  const baseName = parts.join('-').replace(/[\s\\/:*?"<>|#%]+/g, '_');
  return `${baseName}.${extension}`;
}

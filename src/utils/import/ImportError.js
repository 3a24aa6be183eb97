/** A file that cannot be imported at all. The app shows `import.errors.<reason>` with `values`. */
export class ImportError extends Error {
  constructor(reason, message, values = {}) {
    super(message);
    this.name = 'ImportError';
    this.reason = reason;
    this.values = values;
  }
}

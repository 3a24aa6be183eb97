const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(text) {
    this.text = text;
  }

  toString() {
    return this.text;
  }
}

function toMarkupText(value) {
  if (value instanceof Markup) {
    return value.text;
  }
  if (Array.isArray(value)) {
    return value.map(toMarkupText).join('');
  }
  if (value === null || value === undefined || value === false) {
    return '';
  }
  return String(value).replace(/[&<>"']/g, (character) => ESCAPES[character]);
}

/**
 * A template tag that escapes every value except the results of other `html` templates. Arrays are
 * concatenated; null, undefined and false give nothing. `String(result)` is the markup.
 */
export function html(strings, ...values) {
  return new Markup(strings.map((text, index) => text + toMarkupText(values[index])).join(''));
}

import { normalizeFoodText } from './foodCautions';

/** Appends the comma- or line-separated items of `text` that `items` does not have yet. */
export function appendListItems(items, text) {
  const result = [...items];
  for (const item of text.split(/[,，、;；\n]/).map((part) => part.trim())) {
    const isListed = result.some((other) => normalizeFoodText(other) === normalizeFoodText(item));
    if (item && !isListed) {
      result.push(item);
    }
  }
  return result;
}

export function toggleListItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Returns a function that presses the last button named by a translation key's text. */
export function createButtonPresser(page, translate) {
  return function pressButton(key) {
    // A tile's or row's name continues with its details.
    const name = new RegExp(`^${translate(key)}($|[, ])`);
    return page.getByRole('button', { name }).last().click();
  };
}

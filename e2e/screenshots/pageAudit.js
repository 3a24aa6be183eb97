// These functions run in the page, so each uses nothing from this module's scope.

/** Imitates a phone's 200% text size, with the limits that AppText sets. */
export function setLargeText(isLarge) {
  const FIXED_SIZE = '[role="img"] *, a[role="tab"] *, [style*="font-family"][aria-hidden]';
  const texts = [...document.querySelectorAll('[dir="auto"], input, textarea')].filter(
    (element) => !element.matches(FIXED_SIZE),
  );
  if (!isLarge) {
    for (const element of texts.filter(({ originalSizes }) => originalSizes)) {
      Object.assign(element.style, element.originalSizes);
      delete element.originalSizes;
    }
    return;
  }
  for (const element of texts) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = parseFloat(fontSize) >= 22 ? 1.5 : 2;
    element.originalSizes = {
      fontSize: element.style.fontSize,
      lineHeight: element.style.lineHeight,
    };
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/** Lists unlabelled controls, untranslated keys and text that leaves the screen sideways. */
export function findLayoutProblems() {
  const CONTROLS = 'button, input, textarea, [role="radio"], [role="checkbox"], [role="tab"]';
  const UNTRANSLATED = /\{\{|^[a-z]+[A-Za-z]*(\.[A-Za-z_]+)+$|\b(undefined|NaN|null)\b/;
  const listShown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );
  const hasName = (element) => /[\p{L}\p{N}]/u.test(element.ariaLabel ?? element.innerText);
  const scrollsSideways = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const leavesScreen = (element) =>
    element.getBoundingClientRect().right > window.innerWidth + 1 && !scrollsSideways(element);

  const texts = listShown('[dir="auto"]');
  return [
    ...listShown(CONTROLS)
      .filter((element) => !hasName(element))
      .map((element) => `No label: ${element.outerHTML.slice(0, 120)}`),
    ...[
      ...texts.map((text) => text.innerText),
      ...listShown('[aria-label]').map((item) => item.ariaLabel),
    ]
      .filter((text) => UNTRANSLATED.test(text))
      .map((text) => `Untranslated: ${text}`),
    ...texts.filter(leavesScreen).map((text) => `Off screen: ${text.innerText}`),
  ];
}

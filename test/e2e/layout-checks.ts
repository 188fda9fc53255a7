/** Runs in the page. Lists controls under 48 px and text that is cut off horizontally. */
export function findLayoutFaults() {
  const faults = [];
  const isExposed = (element) =>
    !element.closest('[inert], [aria-hidden="true"]') &&
    element.checkVisibility({ visibilityProperty: true });

  // Calendar days, which have aria-pressed, belong to the stand-in and share seven columns.
  const controls = 'button:not([aria-pressed]), input, textarea, [aria-checked], [role="tab"]';
  for (const control of [...document.querySelectorAll(controls)].filter(isExposed)) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 47.5) faults.push(`${control.ariaLabel} is ${width}x${height}`);
  }
  for (const text of [...document.querySelectorAll('#root div[dir], #root h1, #root h2')].filter(
    isExposed,
  )) {
    if (text.closest('[aria-label="Filter by category"]')) continue;
    const { left, right } = text.getBoundingClientRect();
    const bounds = text
      .closest('button, [role="dialog"], [role="tab"], #root')
      .getBoundingClientRect();
    if (left < bounds.left - 1 || right > bounds.right + 1)
      faults.push(`"${text.textContent}" overflows`);
  }
  return faults;
}

/** Runs in the page. Doubles every font size and line height, as the system's text setting does. */
export function doubleTextSize() {
  for (const { style } of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    for (const property of ['fontSize', 'lineHeight']) {
      if (style?.[property]?.endsWith('px'))
        style[property] = `${2 * parseFloat(style[property])}px`;
    }
  }
}

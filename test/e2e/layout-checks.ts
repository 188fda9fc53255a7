/** Runs in the page. Lists controls under 48 px, text that overflows and words that break. */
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
    const { firstChild } = text;
    for (const { 0: word, index } of firstChild?.data?.matchAll(/\b[a-z]{2,14}\b/gi) ?? []) {
      const range = new Range();
      range.setStart(firstChild, index);
      range.setEnd(firstChild, index + word.length);
      const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lineTops.size > 1) faults.push(`"${word}" breaks across lines`);
    }
  }
  return faults;
}

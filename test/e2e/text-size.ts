/** Runs in the page. A rule that it has scaled is marked, so that it can run repeatedly. */
function doubleFontRules() {
  for (const { style } of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    if (!style || style.getPropertyValue('--is-scaled')) continue;
    for (const property of ['fontSize', 'lineHeight']) {
      if (!style[property]?.endsWith('px')) continue;
      style[property] = `${2 * parseFloat(style[property])}px`;
      style.setProperty('--is-scaled', '1');
    }
  }
}

/** Emulates a phone's text size setting at 200%, which react-native-web does not implement. */
export async function emulateDoubleTextSize(page) {
  await page.route('**/index-*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', 'fontScale:2,');
    // The tab bar's 12 px labels have a maxFontSizeMultiplier of 1.5.
    const tabBarRule = '[role=navigation] [dir]:not([aria-hidden]) { font-size: 1.125rem }';
    await route.fulfill({
      response,
      body: `${body}
        document.styleSheets[0].insertRule(${JSON.stringify(tabBarRule)});
        new MutationObserver(${doubleFontRules}).observe(document, { childList: true, subtree: true });`,
    });
  });
}

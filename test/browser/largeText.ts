/**
 * Does to the page what a phone's 200% text size does, which browsers have no setting for: text
 * doubles, up to its own `maxFontSizeMultiplier`, and everything else keeps its size.
 */
export const doubleTextSize = (page) =>
  page.addInitScript(() => {
    const enlarge = () => {
      for (const { style, dataset } of document.querySelectorAll('[style*="font-size"]')) {
        if (dataset.enlargedTo === style.fontSize) continue;
        const scale = Number(dataset.maxTextScale ?? 2);
        style.fontSize = `${parseFloat(style.fontSize) * scale}px`;
        style.lineHeight = `${parseFloat(style.lineHeight) * scale}px`;
        dataset.enlargedTo = style.fontSize;
      }
    };
    new MutationObserver(enlarge).observe(document, { childList: true, subtree: true });
  });

export const textsOffScreen = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto]')]
      .filter((text) => {
        const { left, right } = (
          text.closest('[data-testid=side-scroller]') ?? text
        ).getBoundingClientRect();
        return left < -1 || right > innerWidth + 1;
      })
      .map((text) => text.textContent),
  );

// Set SCREENSHOTS to a folder to keep a picture of every screen.
import assert from 'node:assert/strict';
import {source as axeSource} from 'axe-core';
import {appTest} from './support';
import {tour} from './tour';

/** Runs in the page: controls that are too small, off the side or on each other, and cut-off words. */
function layoutFaults() {
  const inSideScroller = element =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' || inSideScroller(element.parentElement));
  const layer = document.querySelector('[aria-modal]') ?? document;
  const controls = [
    ...layer.querySelectorAll('button, input, select, [role=tab], [role=radio], [role=switch]'),
  ].filter(
    control =>
      control.checkVisibility({visibilityProperty: true}) &&
      !control.closest('[aria-hidden=true]') &&
      // A note's target is its whole fret and string, which the gesture finds.
      !/string, fret/.test(control.ariaLabel),
  );
  return controls.flatMap(control => {
    const box = control.getBoundingClientRect();
    const overlaps = other => {
      const {left, right, top, bottom} = other.getBoundingClientRect();
      return (
        other !== control &&
        control.parentElement.contains(other) &&
        left < box.right - 1 &&
        right > box.left + 1 &&
        top < box.bottom - 1 &&
        bottom > box.top + 1
      );
    };
    const cutOff = words =>
      getComputedStyle(words).textOverflow === 'ellipsis' &&
      getComputedStyle(words).whiteSpace !== 'nowrap' &&
      words.scrollHeight > words.clientHeight + 2;
    return [
      (box.width < 43.5 || box.height < 43.5) && `is ${box.width} by ${box.height}`,
      (box.left < 0 || box.right > innerWidth + 0.5) &&
        !inSideScroller(control) &&
        'is off the side',
      controls.some(overlaps) && 'overlaps another',
      [...control.querySelectorAll('div')].some(cutOff) && 'is cut off',
    ]
      .filter(Boolean)
      .map(fault => `${control.ariaLabel ?? control.textContent} ${fault}`);
  });
}

/** A browser has no system text size, so this stands in for it: every text a third larger. */
function enlargeText() {
  for (const words of document.querySelectorAll('div[dir=auto], h1')) {
    if (
      !words.dataset.enlarged &&
      !words.closest('[role=img], [aria-label*="string, fret"]') &&
      !words.ariaHidden
    ) {
      words.dataset.enlarged = 'yes';
      words.style.fontSize = `${1.3 * parseFloat(getComputedStyle(words).fontSize)}px`;
    }
  }
}

for (const [width, height, theme, largeText] of [
  [320, 568, 'Dark'],
  [390, 844, 'Light', true],
  [568, 320, 'Light'],
  [844, 390, 'Dark'],
  [820, 1180, 'Dark'],
]) {
  const name = `${width}x${height}-${theme.toLowerCase()}${largeText ? '-large-text' : ''}`;
  appTest(
    `every screen fits and is accessible at ${name}`,
    async page => {
      await page.evaluate(axeSource);
      const faults = [];
      await tour(page, theme, async screen => {
        await page.waitForTimeout(250);
        if (largeText) {
          await page.evaluate(enlargeText);
        }
        if (process.env.SCREENSHOTS) {
          await page.waitForTimeout(250);
          await page.screenshot({path: `${process.env.SCREENSHOTS}/${name}/${screen}.png`});
        }
        const {violations} = await page.evaluate(() =>
          window.axe.run({
            runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
            resultTypes: ['violations'],
          }),
        );
        const found = [
          ...violations.map(({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 160)}`),
          ...(await page.evaluate(layoutFaults)),
        ];
        faults.push(...found.map(fault => `${screen}: ${fault}`));
      });
      assert.deepEqual(faults, []);
    },
    {viewport: {width, height}},
  );
}

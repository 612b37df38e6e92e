import {expect} from '@playwright/test';
import axe from 'axe-core';
import sharp from 'sharp';
import {runStep} from './catalog';

const OUTPUT_DIRECTORY = '.local/screens';
// Longer than the search box's debounce.
const INPUT_DELAY_MS = 350;
const REGULAR_SIZE = {width: 390, height: 844};
const SMALL_SIZE = {width: 320, height: 568};
const COLOR_SCHEMES = {en: ['dark', 'light'], ar: ['light', 'dark']};

/** Runs in the page. A browser has no font scale, so this applies the phone's rule. */
function doubleTextSize() {
  for (const element of document.querySelectorAll('[style*="font-size"]')) {
    let fiber = Object.entries(element).find(([key]) =>
      key.startsWith('__reactFiber'),
    )[1];
    let scale = 2;
    for (let depth = 0; depth < 6; depth += 1, fiber = fiber.return) {
      scale = fiber.memoizedProps?.maxFontSizeMultiplier ?? scale;
    }
    const {fontSize, lineHeight} = getComputedStyle(element);
    Object.assign(element.style, {
      fontSize: `${parseFloat(fontSize) * scale}px`,
      lineHeight: `${parseFloat(lineHeight) * scale}px`,
    });
  }
}

/** Runs in the page. A list measures itself on one frame and lays out on the next. */
async function waitForLayout() {
  await document.fonts.ready;
  await Promise.allSettled([...document.images].map(image => image.decode()));
  for (let frame = 0; frame < 3; frame += 1) {
    await new Promise(requestAnimationFrame);
  }
}

async function expectNoSeriousViolation(page, axeOptions = {}) {
  const {violations} = await page.evaluate(
    options => window.axe.run({resultTypes: ['violations'], ...options}),
    axeOptions,
  );
  const descriptions = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
  expect.soft(descriptions).toEqual([]);
}

async function captureVariants({page, language, t}, name) {
  const screenshots = [];
  async function takeScreenshot(variant) {
    await page.evaluate(waitForLayout);
    const path = `${OUTPUT_DIRECTORY}/single/${name}-${language}-${variant}.png`;
    screenshots.push(await page.screenshot({path}));
  }
  const [firstScheme, secondScheme] = COLOR_SCHEMES[language];

  await Promise.all([
    page.evaluate(axe.source),
    page.waitForTimeout(INPUT_DELAY_MS),
  ]);
  await expect(
    page.getByRole('progressbar', {name: t('common.loading')}),
  ).toHaveCount(0);
  await takeScreenshot(firstScheme);
  await expectNoSeriousViolation(page);

  await page.emulateMedia({colorScheme: secondScheme});
  await takeScreenshot(secondScheme);
  await expectNoSeriousViolation(page, {runOnly: ['color-contrast']});

  await page.setViewportSize(SMALL_SIZE);
  await takeScreenshot('small');

  await page.setViewportSize(REGULAR_SIZE);
  await page.evaluate(waitForLayout);
  await page.evaluate(doubleTextSize);
  await takeScreenshot('large-text');
  return screenshots;
}

/** Runs axe on a screen and writes its eight variants to one PNG file. */
export async function captureScreen(openPhone, {name, steps, getAccount}) {
  const screenshots = [];
  for (const [language, [colorScheme]] of Object.entries(COLOR_SCHEMES)) {
    const phone = await openPhone({
      language,
      colorScheme,
      reducedMotion: 'reduce',
      account: await getAccount(),
    });
    for (const step of steps) {
      await runStep(phone, step);
    }
    screenshots.push(...(await captureVariants(phone, name)));
  }
  await sharp(screenshots, {
    join: {across: 4, shim: 16, background: '#5a6270'},
  }).toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}

export function defineScreenTests(test, screensByRole) {
  for (const [role, screens] of Object.entries(screensByRole)) {
    for (const [name, steps] of Object.entries(screens)) {
      test(`${name} has no serious accessibility violation`, ({
        backend,
        openPhone,
      }) =>
        captureScreen(openPhone, {
          name,
          steps,
          getAccount: () => (role === 'guest' ? undefined : backend[role]),
        }));
    }
  }
}

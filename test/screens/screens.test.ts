import {mkdir} from 'node:fs/promises';
import {test as baseTest, expect} from '@playwright/test';
import axe from 'axe-core';
import sharp from 'sharp';
import {loadSamples} from '../../dev/samples/loadSamples';
import {testLogins} from '../../dev/testLogins';
import {provideOpenPhone} from '../e2e/support/fixtures';
import {startTestBackend} from '../support/testBackend';
import {catalog, runStep} from './catalog';

const OUTPUT_DIRECTORY = '.local/screens';
const RENDER_DELAY_MS = 350;
const REGULAR_SIZE = {width: 390, height: 844};
const SMALL_SIZE = {width: 320, height: 568};

const test = baseTest.extend({
  backend: [
    async ({}, provide) => {
      const backend = await startTestBackend();
      await loadSamples(backend);
      await provide({
        ...backend,
        member: await backend.register(testLogins.member),
      });
      await backend.close();
    },
    {scope: 'worker'},
  ],
  openPhone: provideOpenPhone,
});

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

async function findSeriousViolations(page) {
  const {violations} = await page.evaluate(() =>
    window.axe.run({resultTypes: ['violations']}),
  );
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
}

async function takePicture(page, fileName) {
  await page.waitForTimeout(RENDER_DELAY_MS);
  return page.screenshot({path: `${OUTPUT_DIRECTORY}/single/${fileName}.png`});
}

async function captureVariants({page, language}, name) {
  const pictures = [];
  await page.evaluate(axe.source);
  await page.waitForTimeout(RENDER_DELAY_MS);
  for (const colorScheme of language === 'en'
    ? ['dark', 'light']
    : ['light', 'dark']) {
    await page.emulateMedia({colorScheme});
    pictures.push(
      await takePicture(page, `${name}-${language}-${colorScheme}`),
    );
    expect.soft(await findSeriousViolations(page)).toEqual([]);
  }
  await page.setViewportSize(SMALL_SIZE);
  pictures.push(await takePicture(page, `${name}-${language}-small`));
  await page.setViewportSize(REGULAR_SIZE);
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.evaluate(doubleTextSize);
  pictures.push(await takePicture(page, `${name}-${language}-large-text`));
  return pictures;
}

for (const [role, screens] of Object.entries(catalog)) {
  for (const [name, steps] of Object.entries(screens)) {
    test(`${name} has no serious accessibility violation`, async ({
      backend,
      openPhone,
    }) => {
      const pictures = [];
      for (const language of ['en', 'ar']) {
        const phone = {
          ...(await openPhone({
            language,
            account: role === 'guest' ? undefined : backend[role],
          })),
          language,
        };
        for (const step of steps) {
          await runStep(phone, step);
        }
        pictures.push(...(await captureVariants(phone, name)));
      }
      await mkdir(OUTPUT_DIRECTORY, {recursive: true});
      await sharp(pictures, {
        join: {across: 4, shim: 16, background: '#5a6270'},
      }).toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
    });
  }
}

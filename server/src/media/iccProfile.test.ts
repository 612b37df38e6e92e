import sharp from 'sharp';
import {expect, test} from 'vitest';
import {assignIccProfile} from './iccProfile';

test('restores the color of Display P3 pixels that have lost their profile', async () => {
  const background = {r: 220, g: 60, b: 60};
  const p3Image = await sharp({
    create: {width: 1, height: 1, channels: 3, background},
  })
    .withIccProfile('p3')
    .png()
    .toBuffer();
  const {icc} = await sharp(p3Image).metadata();
  const untaggedImage = await sharp(p3Image, {ignoreIcc: true})
    .png()
    .toBuffer();
  const readRedChannel = async image =>
    (await sharp(image).raw().toBuffer())[0];

  expect(await readRedChannel(untaggedImage)).toBeLessThan(210);
  expect(
    await readRedChannel(assignIccProfile(untaggedImage, icc)),
  ).toBeCloseTo(background.r, -0.5);
});

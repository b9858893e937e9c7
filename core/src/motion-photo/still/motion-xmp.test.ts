import { expect, test } from 'vitest';
import { createContainerXmp, createXmp } from '../testing/index.ts';
import { replaceMotionXmp } from './motion-xmp.ts';

function removeMotion(xmp) {
  return new TextDecoder().decode(replaceMotionXmp(new TextEncoder().encode(xmp), null));
}

test('removes every motion property', () => {
  expect(removeMotion(createContainerXmp(100))).not.toMatch(/MotionPhoto|Directory/);
});

test('keeps the gain map in the container directory', () => {
  expect(removeMotion(createContainerXmp(100, { hasGainMap: true }))).toContain(
    'Item:Semantic="GainMap" Item:Length="12"',
  );
});

test.each(['서울 🌊', 'Tom &amp; Jerry &#xA;', '<![CDATA[a < b]]>', ' 007 '])(
  'keeps the text %s as written',
  (text) => {
    const property = `<dc:source>${text}</dc:source>`;

    expect(removeMotion(createXmp('G:MotionPhoto="1"', property))).toContain(property);
  },
);

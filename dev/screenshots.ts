// Pictures every scene as screenshots/<size>-<language>-<theme>/<tour>-<scene>.png.
import path from 'node:path';

import { type Page, test } from '@playwright/test';

import { visitScenes } from '../test/browser/scenes';

async function shoot(page: Page, file: string) {
  await page.waitForFunction(() => {
    const images = [...document.images];
    for (const image of images) image.loading = 'eager';
    return images.every((image) => image.complete);
  });
  await page.screenshot({ path: `${file}.png`, animations: 'disabled' });
}

function hiddenHeight(subject: Element): number {
  let scroller: Element | null = subject;
  while (scroller && getComputedStyle(scroller).overflowY !== 'auto') {
    scroller = scroller.parentElement;
  }
  return scroller ? scroller.scrollHeight - scroller.clientHeight : 0;
}

visitScenes({ allPictures: true }, async (page, { name, subject, long }, theme) => {
  const file = path.join(__dirname, '../screenshots', `${test.info().project.name}-${theme}`, name);
  await shoot(page, file);

  const rest = long ? await subject.evaluate(hiddenHeight) : 0;
  if (rest === 0) return;
  const viewport = page.viewportSize()!;
  await page.setViewportSize({ ...viewport, height: viewport.height + rest });
  await shoot(page, `${file}-whole`);
  await page.setViewportSize(viewport);
});

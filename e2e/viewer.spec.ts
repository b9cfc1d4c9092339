import { expect, test as baseTest } from '@playwright/test';
import { ViewerDocument } from './support/ViewerDocument';
import {
  BLUE,
  createBlueImage,
  createColoredPdf,
  createJpeg2000Pdf,
  createLinkedPdf,
  createPasswordProtectedPdf,
  createStandardFontPdf,
  getPageColor,
} from './support/viewerFiles';

const test = baseTest.extend<{ viewer: ViewerDocument }>({
  viewer: ({ page }, use) => use(new ViewerDocument(page)),
});

test.use({ deviceScaleFactor: 2, hasTouch: true });

test('draws each of 8 pages as it comes into view and releases distant ones', async ({
  viewer,
}) => {
  await viewer.openFile(await createColoredPdf(8));
  await expect(viewer.getCanvas(0)).toBeVisible();
  await expect(viewer.getCanvas(7)).toHaveCount(0);

  for (let pageIndex = 0; pageIndex < 8; pageIndex++) {
    await viewer.scrollToPage(pageIndex);
    expect(await viewer.readCentrePixel(pageIndex)).toEqual(getPageColor(pageIndex));
    await viewer.expectMessage({ type: 'pageChanged', pageNumber: pageIndex + 1, pageCount: 8 });
  }

  await expect(viewer.getCanvas(0)).toHaveCount(0);
  expect(viewer.messages).toContainEqual({ type: 'interacted' });
  expect(viewer.messages).not.toContainEqual({ type: 'failed' });
});

test("redraws at the screen's resolution after setZoom", async ({ viewer }) => {
  await viewer.openFile(await createColoredPdf(1));
  await expect(viewer.getCanvas()).toHaveJSProperty('width', (390 - 32) * 2);

  await viewer.sendMessage({ type: 'setZoom', zoomFactor: 2 });

  await expect(viewer.getCanvas()).toHaveJSProperty('width', (2 * 390 - 32) * 2);
});

test('doubles the zoom when a pinch doubles in width', async ({ viewer, page, context }) => {
  await viewer.openFile(await createColoredPdf(1));
  await expect(viewer.getCanvas()).toBeVisible();
  const devTools = await context.newCDPSession(page);
  const toTouchPoints = (distance: number) =>
    [-0.5, 0.5].map((side, id) => ({ id, x: 195 + side * distance, y: 300 }));

  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: toTouchPoints(100),
  });
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchMove',
    touchPoints: toTouchPoints(200),
  });
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(viewer.getCanvas()).toHaveJSProperty('width', (2 * 390 - 32) * 2);
});

test("exposes a page's text to screen readers", async ({ viewer, page, context }) => {
  await viewer.openFile(await createColoredPdf(1));
  await expect(viewer.getCanvas()).toBeVisible();

  const devTools = await context.newCDPSession(page);
  const { nodes } = await devTools.send('Accessibility.getFullAXTree');

  expect(nodes.map(node => node.name?.value)).toContain('Échéance 1');
});

for (const [description, createFile, mimeType] of [
  ['a PDF without embedded fonts', createStandardFontPdf, 'application/pdf'],
  ['a PDF with a JPEG 2000 scan', createJpeg2000Pdf, 'application/pdf'],
  ['a PNG', () => createBlueImage('png'), 'image/png'],
  ['a JPEG', () => createBlueImage('jpeg'), 'image/jpeg'],
] as const) {
  test(`draws ${description} without a network request`, async ({ viewer, page }) => {
    await viewer.openFile(await createFile(), mimeType);

    expect(await viewer.readCentrePixel()).toEqual(BLUE);
    await viewer.expectMessage({ type: 'pageChanged', pageNumber: 1, pageCount: 1 });
    expect(await page.requests()).toEqual([]);
  });
}

test('rotates a JPEG by its EXIF orientation', async ({ viewer }) => {
  await viewer.openFile(await createBlueImage('jpeg', 6), 'image/jpeg');

  await expect(viewer.getCanvas()).toBeVisible();
  expect(await viewer.getCanvas().boundingBox()).toMatchObject({ width: 358, height: 716 });
});

for (const [description, createFile, mimeType] of [
  ['an empty file', async () => new Uint8Array(), 'application/pdf'],
  ['a truncated PDF', async () => (await createColoredPdf(1)).slice(0, 200), 'application/pdf'],
  ['a password-protected PDF', createPasswordProtectedPdf, 'application/pdf'],
  ['HTML declared as a PDF', async () => Buffer.from('<h1>Invoice</h1>'), 'application/pdf'],
  ['a truncated PNG', async () => (await createBlueImage('png')).subarray(0, 1000), 'image/png'],
  ['a GIF declared as a PNG', () => createBlueImage('gif'), 'image/png'],
] as const) {
  test(`reports failed for ${description}`, async ({ viewer }) => {
    await viewer.openFile(await createFile(), mimeType);

    await expect.poll(() => viewer.messages).toEqual([{ type: 'ready' }, { type: 'failed' }]);
  });
}

test('follows no link, selects no text and blocks a request from its own script', async ({
  viewer,
  page,
  context,
  baseURL,
}) => {
  const url = `${baseURL}/payment`;
  const requestedUrls: string[] = [];
  await context.route('**/*', route => {
    requestedUrls.push(route.request().url());
    return route.fulfill();
  });
  await viewer.openFile(await createLinkedPdf(url));
  await expect(viewer.getCanvas()).toBeVisible();

  await page.mouse.dblclick(60, 50);
  await page.keyboard.press('ControlOrMeta+a');

  expect(await page.evaluate(() => String(getSelection()))).toBe('');
  await expect(page.evaluate(target => fetch(target, { mode: 'no-cors' }), url)).rejects.toThrow();
  expect(requestedUrls).toEqual([]);
  expect(context.pages().map(openPage => openPage.url())).toEqual(['about:blank']);
});

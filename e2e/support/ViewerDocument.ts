import { expect, type Page } from '@playwright/test';
import type { PreviewMimeType } from '../../src/services/platformServices';
import { getViewerHtml } from '../../src/services/viewer/viewerHtml';
import type { HostMessage, ViewerMessage } from '../../src/services/viewer/viewerProtocol';

/** What pdf.js refers to and iOS 16.4, the oldest supported WebView, lacks. */
const RECENT_APIS = [
  'AbortSignal.any',
  'ArrayBuffer.prototype.transferToFixedLength',
  'Blob.prototype.bytes',
  'Float16Array',
  'ImageDecoder',
  'Map.prototype.getOrInsertComputed',
  'Math.sumPrecise',
  'Promise.try',
  'Promise.withResolvers',
  'ReadableStream.prototype[Symbol.asyncIterator]',
  'Response.prototype.bytes',
  'Set.prototype.intersection',
  'Uint8Array.fromBase64',
  'Uint8Array.prototype.toHex',
  'URL.parse',
];

/** The viewer document alone, connected as react-native-webview connects it on Android. */
export class ViewerDocument {
  readonly messages: ViewerMessage[] = [];

  constructor(private readonly page: Page) {}

  async openFile(bytes: Uint8Array, mimeType: PreviewMimeType = 'application/pdf') {
    await this.page.exposeFunction('sendToHost', (text: string) =>
      this.messages.push(JSON.parse(text)),
    );
    await this.page.evaluate('window.ReactNativeWebView = { postMessage: sendToHost }');
    await this.page.evaluate(RECENT_APIS.map(api => `delete window.${api}`).join(';'));
    await this.page.setContent(getViewerHtml());
    await this.expectMessage({ type: 'ready' });
    await this.sendMessage({
      type: 'openFile',
      base64: Buffer.from(bytes).toString('base64'),
      mimeType,
    });
  }

  async sendMessage(message: HostMessage) {
    await this.page.evaluate(
      data => document.dispatchEvent(new MessageEvent('message', { data })),
      JSON.stringify(message),
    );
  }

  async expectMessage(message: ViewerMessage) {
    await expect.poll(() => this.messages).toContainEqual(message);
  }

  getCanvas(pageIndex = 0) {
    return this.page.locator('.page').nth(pageIndex).locator('canvas');
  }

  async scrollToPage(pageIndex: number) {
    await this.page
      .locator('.page')
      .nth(pageIndex)
      .evaluate(element => element.scrollIntoView());
  }

  readCentrePixel(pageIndex = 0) {
    return this.getCanvas(pageIndex).evaluate((canvas: HTMLCanvasElement) => {
      const pixel = canvas
        .getContext('2d')
        ?.getImageData(canvas.width / 2, canvas.height / 2, 1, 1);
      // Each channel is rounded to 0 or 1, which absorbs lossy compression.
      return [...(pixel?.data.slice(0, 3) ?? [])].map(channel => Math.round(channel / 255));
    });
  }
}

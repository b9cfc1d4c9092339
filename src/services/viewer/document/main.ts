import type { PreviewMimeType } from '../../platformServices';
import { decodeBase64 } from './decodeBase64';
import { drawNearbyPages } from './drawNearbyPages';
import { listenToHost, reportFailure, sendToHost } from './hostChannel';
import { openImage } from './openImage';
import { openPdf } from './openPdf';
import { PageView } from './PageView';
import { reportCurrentPage } from './reportCurrentPage';
import { reportInteractions } from './reportInteractions';
import { ZoomController } from './ZoomController';

const scroller = Object.assign(document.createElement('div'), {
  className: 'scroller',
  tabIndex: 0,
});
const pageList = Object.assign(document.createElement('div'), { className: 'pages' });
const zoomController = new ZoomController(scroller, pageList);

// Pages are pixels only. With no text or annotation layer there is nothing to select or follow.
async function openFile(base64: string, mimeType: PreviewMimeType): Promise<void> {
  const bytes = decodeBase64(base64);
  const sources =
    mimeType === 'application/pdf' ? await openPdf(bytes) : await openImage(bytes, mimeType);
  const pageViews = sources.map(source => new PageView(source));
  const pageElements = pageViews.map(({ element }) => element);
  pageList.replaceChildren(...pageElements);
  drawNearbyPages(scroller, pageViews);
  reportCurrentPage(scroller, pageElements);
}

scroller.append(pageList);
document.body.append(scroller);
document.addEventListener('contextmenu', event => event.preventDefault());
reportInteractions(scroller);

listenToHost(message => {
  switch (message.type) {
    case 'openFile':
      openFile(message.base64, message.mimeType).catch(reportFailure);
      break;
    case 'setZoom':
      zoomController.setZoom(message.zoomFactor);
      break;
    case 'setBackground':
      document.documentElement.style.backgroundColor = message.backgroundColor;
      break;
  }
});
sendToHost({ type: 'ready' });

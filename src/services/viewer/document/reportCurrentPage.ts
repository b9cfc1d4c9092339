import { sendToHost } from './hostChannel';

function getVisibleHeight(element: HTMLElement): number {
  const { top, bottom } = element.getBoundingClientRect();
  return Math.round(Math.min(bottom, window.innerHeight) - Math.max(top, 0));
}

function findCurrentPageNumber(scroller: HTMLElement, pages: readonly HTMLElement[]): number {
  const { scrollTop, clientHeight, scrollHeight } = scroller;
  // A short first or last page is never the most visible one.
  if (scrollTop <= 0) return 1;
  if (scrollTop + clientHeight >= scrollHeight - 1) return pages.length;
  const visibleHeights = pages.map(getVisibleHeight);
  return visibleHeights.indexOf(Math.max(...visibleHeights)) + 1;
}

/** Sends `pageChanged` now, then whenever another page becomes the most visible. */
export function reportCurrentPage(scroller: HTMLElement, pages: readonly HTMLElement[]): void {
  let reportedPageNumber = 0;

  function reportChange(): void {
    const pageNumber = findCurrentPageNumber(scroller, pages);
    if (pageNumber === reportedPageNumber) return;
    reportedPageNumber = pageNumber;
    sendToHost({ type: 'pageChanged', pageNumber, pageCount: pages.length });
  }

  scroller.addEventListener('scroll', reportChange);
  reportChange();
}

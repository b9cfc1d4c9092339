import { reportFailure } from './hostChannel';
import type { PageView } from './PageView';

const RESIZE_DEBOUNCE_MS = 150;

/** Keeps the pages within one screen height of the viewport drawn, and releases the others. */
export function drawNearbyPages(scroller: HTMLElement, pageViews: readonly PageView[]): void {
  const pageViewsByElement = new Map<Element, PageView>(
    pageViews.map(pageView => [pageView.element, pageView]),
  );
  const nearbyPageViews = new Set<PageView>();
  let resizeTimer: number | undefined;

  function drawPages(): void {
    for (const pageView of nearbyPageViews) pageView.drawPage().catch(reportFailure);
  }

  // During a pinch the canvases stretch; they are redrawn once the width is stable.
  const resizeObserver = new ResizeObserver(() => {
    window.clearTimeout(resizeTimer);
    resizeTimer = window.setTimeout(drawPages, RESIZE_DEBOUNCE_MS);
  });

  function updatePage({ target, isIntersecting }: IntersectionObserverEntry): void {
    const pageView = pageViewsByElement.get(target);
    if (!pageView) return;
    if (isIntersecting) {
      nearbyPageViews.add(pageView);
      resizeObserver.observe(target);
    } else {
      nearbyPageViews.delete(pageView);
      resizeObserver.unobserve(target);
      pageView.releasePage();
    }
  }

  const intersectionObserver = new IntersectionObserver(
    entries => {
      entries.forEach(updatePage);
      drawPages();
    },
    { root: scroller, rootMargin: '100%' },
  );
  for (const { element } of pageViews) intersectionObserver.observe(element);
}

// Metro inlines a named import at its use, so the JSON module loads at the first call.
import { html } from './viewer.generated.json';

/** The self-contained document that scripts/buildViewer.ts builds from ./document. */
export function getViewerHtml(): string {
  return html;
}

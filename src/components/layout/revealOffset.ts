type Span = {top: number; height: number};

// Room for the label above an input and the error below it.
const MAX_MARGIN = 48;

/** The nearest scroll offset that shows all of view, or its top when it cannot fit. */
export function getRevealOffset(view: Span, viewport: Span): number {
  const spareHeight = Math.max(0, viewport.height - view.height);
  const margin = Math.min(MAX_MARGIN, spareHeight / 2);
  const maxOffset = view.top - margin;
  const minOffset = view.top + margin - spareHeight;
  return Math.max(0, minOffset, Math.min(viewport.top, maxOffset));
}

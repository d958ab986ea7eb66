/** Resolves once the next frame has been drawn. */
export const waitForPaint = () =>
  new Promise<void>(resolve => requestAnimationFrame(() => setTimeout(resolve)));

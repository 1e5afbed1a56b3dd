/** Resolves after the next frame, by when a pending render has reached the screen. */
export function waitForPaint(): Promise<void> {
  return new Promise(resolve =>
    requestAnimationFrame(() => setTimeout(resolve, 0)),
  );
}

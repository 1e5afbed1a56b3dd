/** Resolves after the next frame, so that a busy indicator shows before synchronous work starts. */
export function waitForPaint(): Promise<void> {
  return new Promise(resolve =>
    requestAnimationFrame(() => setTimeout(resolve, 0)),
  );
}

/** About `READER_IMAGE_PIXELS` at 4:3. The browser selects the camera's nearest mode. */
const IDEAL_FRAME_SIZE = { width: { ideal: 2304 }, height: { ideal: 1728 } };

function raiseResolution({ target }: Event): void {
  if (!(target instanceof HTMLVideoElement && target.srcObject instanceof MediaStream)) return;
  for (const track of target.srcObject.getVideoTracks()) {
    // A camera that rejects the constraints keeps its current mode.
    track.applyConstraints(IDEAL_FRAME_SIZE).catch(() => undefined);
  }
}

/**
 * In a browser, expo-camera opens the camera at the default 640 × 480 and has no option for the
 * size. An invoice is illegible at that size, so each preview's stream is raised once it starts.
 */
export function startHighResolutionCapture(): void {
  // Media events do not bubble.
  document.addEventListener('playing', raiseResolution, { capture: true });
}

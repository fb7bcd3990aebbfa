/** The real time plus an offset that a test can increase. */
export function createTestClock() {
  let offsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    advance({ minutes = 0, days = 0 }) {
      offsetMs += (minutes + days * 24 * 60) * 60_000;
    },
    reset() {
      offsetMs = 0;
    },
  };
}

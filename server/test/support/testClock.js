/** Creates a clock that follows the system time until `set` or `advance` freezes it. */
export function createTestClock() {
  let frozenTimeMs = null;
  const now = () => new Date(frozenTimeMs ?? Date.now());
  return {
    now,
    set(instant) {
      frozenTimeMs = new Date(instant).getTime();
    },
    advance(durationMs) {
      frozenTimeMs = now().getTime() + durationMs;
    },
    reset() {
      frozenTimeMs = null;
    },
  };
}

export function createFakeHaptics() {
  const playedEffects = [];
  return {
    playedEffects,
    playSuccess: () => playedEffects.push('success'),
    playError: () => playedEffects.push('error'),
    playSelection: () => playedEffects.push('selection'),
  };
}

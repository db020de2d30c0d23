export function createFakeAppearance() {
  const settings = { colorScheme: 'system', rootBackground: null };
  return {
    settings,
    setColorScheme: (colorScheme) => Object.assign(settings, { colorScheme }),
    setRootBackground: (rootBackground) => Object.assign(settings, { rootBackground }),
  };
}

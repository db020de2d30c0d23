/** Returns an adapter's two permission methods, backed by `deviceState[stateKey]`. */
export function createFakePermission(deviceState, stateKey) {
  return {
    getPermission: async () => deviceState.getState()[stateKey],
    async requestPermission() {
      const { [stateKey]: status, permissionPromptAnswer } = deviceState.getState();
      if (status === 'undetermined') deviceState.setState({ [stateKey]: permissionPromptAnswer });
      return deviceState.getState()[stateKey];
    },
  };
}

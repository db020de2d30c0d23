export async function createPassEnvironment() {
  return {};
}

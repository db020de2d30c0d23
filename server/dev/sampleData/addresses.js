export async function loadSampleAddresses(_context) {}

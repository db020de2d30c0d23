export async function loadSamplePickups(_context) {}

export async function loadSampleContent(_context) {}

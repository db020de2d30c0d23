export async function loadSampleDocuments(_context) {}

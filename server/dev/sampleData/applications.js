export async function loadSampleApplications(_context) {}

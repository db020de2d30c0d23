export async function loadSampleShifts(_context) {}

export async function loadSampleEquipmentRequests(_context) {}

/** Returns the single organization row. Its details are null until staff fill them in. */
export function getOrganization({ database }) {
  return database('organization').first();
}

export function getWarehouse({ warehouseName, warehouseAddress, warehouseLat, warehouseLng }) {
  if (warehouseLat === null) return null;
  return { name: warehouseName, address: warehouseAddress, lat: warehouseLat, lng: warehouseLng };
}

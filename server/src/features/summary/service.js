import { AUTO_CLOSE_AFTER_HOURS, buildSummaryHours, CLOCK_IN_RADIUS_METERS } from '@respruce/rules';
import QRCode from 'qrcode';
import { getBadgeQrText } from '../badges/codes.js';
import { getOrganization, getWarehouse } from '../organization/queries.js';
import { getShiftTotals } from '../shifts/service.js';

// watchOS has no QR generator, so the watch draws these rows.
function encodeQrRows(text) {
  const { size, data } = QRCode.create(text).modules;
  return Array.from({ length: size }, (_, rowIndex) =>
    data.subarray(rowIndex * size, (rowIndex + 1) * size).join(''),
  );
}

function getClockInArea(organization) {
  const warehouse = getWarehouse(organization);
  if (!warehouse) return null;
  return { lat: warehouse.lat, lng: warehouse.lng, radiusMeters: CLOCK_IN_RADIUS_METERS };
}

export async function getVolunteerSummary(context, user) {
  // Read before the totals, so that at midnight an old week's total cannot get the new week's end.
  const now = context.clock.now();
  const totals = await getShiftTotals(context, user.id);
  const organization = await getOrganization(context);
  const qrText = getBadgeQrText(user);
  return {
    displayName: user.displayName,
    accountRole: user.role,
    accountStatus: user.accountStatus,
    badgeQrRows: qrText ? encodeQrRows(qrText) : null,
    ...buildSummaryHours(totals, now),
    shiftRoles: organization.shiftRoles,
    clockInArea: getClockInArea(organization),
    autoCloseMinutes: AUTO_CLOSE_AFTER_HOURS * 60,
  };
}

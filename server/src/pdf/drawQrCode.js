import QRCode from 'qrcode';
import { BRAND_COLORS } from '../brand.js';

const QUIET_ZONE_MODULE_COUNT = 4;

/** Draws a QR code for `url` on a white square of `size` points, which is also a link to it. */
export function drawQrCode(pdf, url, { x, y, size }) {
  const { modules } = QRCode.create(url);
  const moduleSize = size / (modules.size + 2 * QUIET_ZONE_MODULE_COUNT);
  const getOffset = (index) => (index + QUIET_ZONE_MODULE_COUNT) * moduleSize;

  pdf.roundedRect(x, y, size, size, 6).fill(BRAND_COLORS.surface);
  for (let row = 0; row < modules.size; row += 1) {
    for (let column = 0; column < modules.size; column += 1) {
      if (modules.get(row, column))
        pdf.rect(x + getOffset(column), y + getOffset(row), moduleSize, moduleSize);
    }
  }
  pdf.fill(BRAND_COLORS.text).link(x, y, size, size, url);
}

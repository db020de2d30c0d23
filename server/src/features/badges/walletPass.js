import { getJoinYear, USER_ROLE_LABELS } from '@respruce/rules';
import { PKPass } from 'passkit-generator';
import sharp from 'sharp';
import { BRAND_COLORS, LOGO_PNG } from '../../brand.js';
import { Problem } from '../../http/problems.js';
import { getOrganization, getWarehouse } from '../organization/queries.js';
import { getBadgeQrText } from './codes.js';
import { findBadgePhoto } from './photos.js';
import { WALLET_UNAVAILABLE } from './problems.js';

const IMAGE_SIDE_POINTS = { icon: 29, logo: 50, thumbnail: 90 };
const IMAGE_SCALE_SUFFIXES = { 1: '', 2: '@2x', 3: '@3x' };

function formatRgb(hexColor) {
  return `rgb(${[...Buffer.from(hexColor.slice(1), 'hex')].join(', ')})`;
}

/** Returns a square PNG of `source` at each screen scale, keyed by file name. */
async function renderImages(imageName, source) {
  const images = {};
  for (const [scale, suffix] of Object.entries(IMAGE_SCALE_SUFFIXES)) {
    const sidePixels = IMAGE_SIDE_POINTS[imageName] * scale;
    const image = sharp(source).resize(sidePixels, sidePixels);
    images[`${imageName}${suffix}.png`] = await image
      .flatten({ background: BRAND_COLORS.tint })
      .png()
      .toBuffer();
  }
  return images;
}

const BRAND_IMAGES = {
  ...(await renderImages('icon', LOGO_PNG)),
  ...(await renderImages('logo', LOGO_PNG)),
};

function buildPassJson({ passTypeIdentifier, teamIdentifier }, organization, user) {
  const warehouse = getWarehouse(organization);
  const backFields = [
    {
      key: 'usage',
      label: 'Using this badge',
      value: 'Show it at the warehouse front desk. It works while your account is active.',
    },
    { key: 'warehouse', label: 'Warehouse', value: warehouse?.address },
    { key: 'phone', label: 'Phone', value: organization.phone },
    { key: 'email', label: 'E-mail', value: organization.email },
  ];

  return {
    formatVersion: 1,
    passTypeIdentifier,
    teamIdentifier,
    // Wallet replaces a pass that has the same serial number, so a new badge leaves no old copy.
    serialNumber: user.id,
    organizationName: organization.name,
    description: `${organization.name} badge`,
    logoText: organization.name,
    backgroundColor: formatRgb(BRAND_COLORS.tint),
    foregroundColor: formatRgb(BRAND_COLORS.text),
    labelColor: formatRgb(BRAND_COLORS.onTint),
    sharingProhibited: true,
    barcodes: [
      { format: 'PKBarcodeFormatQR', message: getBadgeQrText(user), messageEncoding: 'iso-8859-1' },
    ],
    ...(warehouse && { locations: [{ latitude: warehouse.lat, longitude: warehouse.lng }] }),
    generic: {
      primaryFields: [{ key: 'name', label: 'Name', value: user.displayName }],
      secondaryFields: [
        { key: 'role', label: 'Role', value: USER_ROLE_LABELS[user.role] },
        { key: 'since', label: 'Since', value: getJoinYear(user) },
      ],
      backFields: backFields.filter((field) => field.value),
    },
  };
}

function assertUsableSigner({ clock, logger }, signer) {
  if (!signer) throw new Problem(WALLET_UNAVAILABLE, 'no pass certificate is configured');
  if (signer.expiresAt <= clock.now()) {
    logger.error({ expiresAt: signer.expiresAt }, 'PASS_CERTIFICATE_FILE has expired');
    throw new Problem(WALLET_UNAVAILABLE, 'the pass certificate has expired');
  }
}

/** Returns the badge of an active `user` as a .pkpass file. `signer` is from `loadPassSigner`. */
export async function renderWalletPass(context, signer, user) {
  assertUsableSigner(context, signer);
  const passJson = buildPassJson(signer, await getOrganization(context), user);
  const photo = await findBadgePhoto(context, user);
  const files = {
    'pass.json': Buffer.from(JSON.stringify(passJson)),
    ...BRAND_IMAGES,
    ...(photo && (await renderImages('thumbnail', photo.content))),
  };
  const pass = new PKPass(files, signer.certificates);
  return { fileName: 'badge.pkpass', contentType: pass.mimeType, content: pass.getAsBuffer() };
}

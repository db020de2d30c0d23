import { getBadgePhotoUrl } from '../badges/photos.js';
import { getBadgeQrText } from '../badges/codes.js';

export async function serializeUser(context, user) {
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    photoUrl: await getBadgePhotoUrl(context, user),
    role: user.role,
    accountStatus: user.accountStatus,
    badgeCode: getBadgeQrText(user),
    hasPassword: user.passwordHash !== null,
    createdAt: user.createdAt,
  };
}

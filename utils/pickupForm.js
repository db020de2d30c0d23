import {
  isValidEmail,
  isValidPickupDate,
  normalizeContactPhone,
  PICKUP_MIN_LEAD_DAYS,
} from '@respruce/rules';
import { getErrorMessage } from './errorMessages';

export const PICKUP_STEPS = [
  { label: 'Items', fieldNames: ['photos', 'description'] },
  { label: 'Where', fieldNames: ['address', 'preferredDate', 'contactPhone', 'email'] },
  { label: 'Review', fieldNames: [] },
];

const OVERSIZED_PHOTO_MESSAGE = 'One photo is too large to send. Remove it and try again.';

const MESSAGES_BY_CODE = {
  outside_state: "That address is outside Maine. We're sorry, we only collect within the state.",
  address_not_found: "We couldn't find that address. Check the town, or add the ZIP code.",
  invalid_pickup_date: `Choose a date at least ${PICKUP_MIN_LEAD_DAYS} days from today.`,
  invalid_phone: 'Enter a 10-digit phone number.',
  invalid_image: "We couldn't read one photo. Remove it and try again.",
  image_too_large: OVERSIZED_PHOTO_MESSAGE,
  payload_too_large: OVERSIZED_PHOTO_MESSAGE,
  unknown_photo: 'Your photos need to be sent again. Try once more.',
  id_conflict:
    'We already have this request, without your latest changes. Sending it again makes a second request.',
  network_error:
    "We can't reach Respruce. Your request is saved on this device, so you can try again later.",
};

const FIELD_NAMES_BY_CODE = {
  outside_state: 'address',
  address_not_found: 'address',
  invalid_pickup_date: 'preferredDate',
  invalid_phone: 'contactPhone',
  invalid_email: 'email',
};

export function getPickupErrorMessage(error) {
  return getErrorMessage(error, MESSAGES_BY_CODE);
}

/** Returns the name of the field that the server refused, if the error is about one. */
export function getRefusedFieldName({ code }) {
  return FIELD_NAMES_BY_CODE[code];
}

export function getStepIndex(fieldName) {
  return PICKUP_STEPS.findIndex(({ fieldNames }) => fieldNames.includes(fieldName));
}

export function getDefaultPickupValues(user) {
  return {
    description: '',
    wantsCertificate: false,
    address: '',
    preferredDate: '',
    contactPhone: '',
    donorName: user?.displayName ?? '',
    email: user?.email ?? '',
  };
}

/** Returns react-hook-form errors for the fields of the draft's step and of the steps before it. */
export function findPickupErrors(values, { photos, stepIndex }, now) {
  const messagesByFieldName = {
    photos: photos.length === 0 && 'Add at least one photo, so we know what to bring.',
    description: !values.description.trim() && "Tell us what you're donating.",
    address: !values.address.trim() && 'Enter the address where we should come.',
    preferredDate:
      !isValidPickupDate(values.preferredDate, now) && MESSAGES_BY_CODE.invalid_pickup_date,
    contactPhone: !normalizeContactPhone(values.contactPhone) && MESSAGES_BY_CODE.invalid_phone,
    email:
      values.email.trim() &&
      !isValidEmail(values.email) &&
      getErrorMessage({ code: 'invalid_email' }),
  };
  return Object.fromEntries(
    Object.entries(messagesByFieldName)
      .filter(([fieldName, message]) => message && getStepIndex(fieldName) <= stepIndex)
      .map(([fieldName, message]) => [fieldName, { type: 'validate', message }]),
  );
}

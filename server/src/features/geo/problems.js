import { SERVICE_STATE } from '@respruce/rules';

export const OUTSIDE_STATE = {
  status: 422,
  code: 'outside_state',
  title: `That address is outside ${SERVICE_STATE.name}.`,
};
export const ADDRESS_NOT_FOUND = {
  status: 422,
  code: 'address_not_found',
  title: 'That address could not be found. Check the town, or add the ZIP code.',
};

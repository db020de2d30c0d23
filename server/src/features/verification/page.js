import { getIconPath } from '../../icons.js';
import { renderTemplate } from '../../renderTemplate.js';

export const BANNERS = {
  form: {
    tone: 'neutral',
    icon: getIconPath('shield-search'),
    heading: 'Verify a document',
    text: 'Enter the code from the bottom of a Respruce receipt, letter, statement or certificate.',
  },
  valid: {
    tone: 'valid',
    icon: getIconPath('check-decagram'),
    heading: 'Valid',
    text: 'We issued this document. Check that your copy matches the details below.',
  },
  void: {
    tone: 'void',
    icon: getIconPath('close-octagon'),
    heading: 'Void',
    text: 'We issued this document and have since withdrawn it. Ask its holder for a current one.',
  },
  unknown: {
    tone: 'warning',
    icon: getIconPath('alert-circle-outline'),
    heading: 'No document has this code',
    text: 'Check each character and try again. If the code is right, we cannot vouch for the document.',
  },
  rateLimited: {
    tone: 'warning',
    icon: getIconPath('alert-circle-outline'),
    heading: 'Too many checks',
    text: 'Wait 10 minutes, then try again.',
  },
  failed: {
    tone: 'warning',
    icon: getIconPath('alert-circle-outline'),
    heading: "We can't check this right now",
    text: 'Something went wrong on our side. Try again in a moment.',
  },
};

export function sendPage(response, banner, values) {
  response
    .set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex' })
    .send(renderTemplate('features/verification/page.njk', { ...values, banner }));
}

import { formatInstant } from '@respruce/rules';

export function formatPublicationDate({ publishedAt }) {
  return formatInstant(publishedAt, 'MMMM d, yyyy');
}

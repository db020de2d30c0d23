import { isAllowedLink } from '@respruce/rules';
import { useOpenUrl } from '../useOpenUrl';

/** Returns a function that opens an http, https, mailto or tel URL, and ignores any other. */
export function useOpenContentLink() {
  const openUrl = useOpenUrl();
  return (url) => {
    if (isAllowedLink(url)) openUrl(url);
  };
}

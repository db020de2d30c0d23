import { findLocalityInText } from '../../geo/findLocalityInText.js';
import { removeOtherAreas } from '../../geo/removeOtherAreas.js';
import { isEnglishWord } from './spelling.js';
import { LOCATION_SLOT } from './words.js';

function buildNamePattern(name) {
  const words = name.match(/[\p{Letter}\d]+/gu) ?? [];
  return new RegExp(
    `(?<![\\p{Letter}\\d])${words.join('[^\\p{Letter}\\d]+')}(?![\\p{Letter}\\d])`,
    'iu',
  );
}

/** Returns a site's full name, then the short forms that people use, such as "Bayside". */
function listSiteAliases({ name, address }) {
  const words = name.split(' ');
  const shortForms = [
    words.slice(0, 2).join(' '),
    !isEnglishWord(words[0].toLowerCase()) && words[0],
    name.match(/\bwarehouse\b/i)?.[0],
  ];
  // A short form that is also in the address, such as "Saco", names the town.
  return [name, ...shortForms.filter((alias) => alias && !address.includes(alias))].filter(
    (alias) => /\p{Letter}{3}/u.test(alias),
  );
}

/**
 * Finds the site, town or ZIP code that a question names. Returns the site and the locality, either
 * of which may be missing, and the question with each name replaced by LOCATION_SLOT.
 * `namesOtherArea` is true for a county, another state or an unknown ZIP code.
 */
export async function findNamedLocation(context, question, locations) {
  const inStateText = removeOtherAreas(question);
  const locality = await findLocalityInText(context, inStateText);
  const namesOtherArea = inStateText !== question || (!locality && /\b\d{5}\b/.test(question));
  const [siteMatch] = locations
    .flatMap((site) => listSiteAliases(site).map((alias) => ({ site, alias })))
    .filter(({ alias }) => buildNamePattern(alias).test(question))
    .sort((first, second) => second.alias.length - first.alias.length);

  const text = [siteMatch?.alias, locality?.name]
    .filter(Boolean)
    .reduce(
      (maskedText, name) => maskedText.replace(buildNamePattern(name), LOCATION_SLOT),
      question,
    )
    .replace(/\b0\d{4}\b/g, LOCATION_SLOT);
  return { site: siteMatch?.site, locality, namesOtherArea, text };
}

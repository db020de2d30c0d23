function splitIntoWords(text) {
  const plainText = text.normalize('NFD').replace(/[\u0300-\u036f'’]/g, '');
  return plainText.toLowerCase().match(/[a-z\d]+/g) ?? [];
}

/** Returns whether each word of `searchText` starts a word of the location's name or address. */
export function matchesLocation({ name, address }, searchText) {
  const locationWords = splitIntoWords(`${name} ${address}`);
  return splitIntoWords(searchText).every((searchWord) =>
    locationWords.some((word) => word.startsWith(searchWord)),
  );
}

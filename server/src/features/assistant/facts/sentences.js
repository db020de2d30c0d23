const LIST_FORMAT = new Intl.ListFormat('en-US');

export function formatList(texts) {
  return LIST_FORMAT.format(texts);
}

/** Lists names inside a sentence: "Laptops" becomes "laptops", and "TVs" stays as it is. */
export function formatNames(names) {
  return formatList(
    names.map((name) => name.replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase())),
  );
}

export function joinSentences(sentences) {
  return sentences.filter(Boolean).join(' ');
}

/** Drops case, accents and the separators that people type in ids and amounts. */
function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|[,-]/g, '')
    .toLowerCase();
}

/** Returns a predicate that holds when a text contains every word of `query`. */
export function createSearchMatcher(query: string): (text: string) => boolean {
  const words = normalizeForSearch(query).split(/\s+/);
  return (text) => {
    const normalizedText = normalizeForSearch(text);
    return words.every((word) => normalizedText.includes(word));
  };
}

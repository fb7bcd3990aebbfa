import search from 'approx-string-match';

interface Keyword<Kind> {
  kind: Kind;
  letters: string;
  maxErrorCount: number;
  bigrams: string[];
}

interface KeywordMatch<Kind> {
  keyword: Keyword<Kind>;
  start: number;
  end: number;
  errorCount: number;
}

/** Text without spaces or punctuation, which OCR drops and inserts freely. */
interface CompactText {
  letters: string;
  wordBoundaries: Set<number>;
}

/** Characters that OCR reads as each other are compared as one. */
const CANONICAL_LETTERS: Record<string, string> = {
  0: 'O',
  D: 'O',
  Q: 'O',
  1: 'I',
  L: 'I',
  5: 'S',
  8: 'B',
  G: 'C',
  H: 'M',
};

/** A keyword up to this length must be a whole word, without errors. */
const MAX_SHORT_LENGTH = 4;
const LETTERS_PER_ERROR = 6;
const ERROR_PENALTY = 2;
/** Each pass over a page classifies the same few hundred labels several times. */
const MAX_CACHE_SIZE = 1000;

function compactText(foldedText: string): CompactText {
  let letters = '';
  const wordBoundaries = new Set([0]);
  for (const word of foldedText.match(/[A-Z]+|\d+/g) ?? []) {
    letters += word.replace(/./g, (character) => CANONICAL_LETTERS[character] ?? character);
    wordBoundaries.add(letters.length);
  }
  return { letters, wordBoundaries };
}

function listBigrams(letters: string): string[] {
  return Array.from({ length: letters.length - 1 }, (_, index) => letters.slice(index, index + 2));
}

function compileKeyword<Kind>(kind: Kind, phrase: string): Keyword<Kind> {
  const { letters } = compactText(phrase);
  const maxErrorCount = Math.max(
    0,
    Math.ceil((letters.length - MAX_SHORT_LENGTH) / LETTERS_PER_ERROR),
  );
  return { kind, letters, maxErrorCount, bigrams: listBigrams(letters) };
}

/** A quick test before the search: one error changes at most two of a keyword's bigrams. */
function mayMatch<Kind>(
  { bigrams, maxErrorCount }: Keyword<Kind>,
  textBigrams: Set<string>,
): boolean {
  let missingCount = 0;
  for (const bigram of bigrams) {
    if (!textBigrams.has(bigram)) missingCount++;
    if (missingCount > 2 * maxErrorCount) return false;
  }
  return true;
}

/** The less a match says by itself, the more of its two ends must be the ends of words. */
function getRequiredBoundaryCount(keywordLength: number, errorCount: number): number {
  if (keywordLength - ERROR_PENALTY * errorCount <= MAX_SHORT_LENGTH) return 2;
  return errorCount > 0 ? 1 : 0;
}

function matchKeyword<Kind>(text: CompactText, keyword: Keyword<Kind>): KeywordMatch<Kind>[] {
  const { length } = keyword.letters;
  return search(text.letters, keyword.letters, keyword.maxErrorCount)
    .filter(({ start, end, errors }) => {
      const boundaryCount = [start, end].filter((index) => text.wordBoundaries.has(index)).length;
      return boundaryCount >= getRequiredBoundaryCount(length, errors);
    })
    .map(({ start, end, errors }) => ({
      keyword,
      start,
      end,
      errorCount: errors,
    }));
}

function getScore<Kind>({ keyword, errorCount }: KeywordMatch<Kind>): number {
  return keyword.letters.length - ERROR_PENALTY * errorCount;
}

/** An exact match yields only to one that contains it, as "TOTAL" does to "SUBTOTAL". */
function isOutscored<Kind>(match: KeywordMatch<Kind>, matches: KeywordMatch<Kind>[]): boolean {
  return matches
    .filter((other) => getScore(other) > getScore(match))
    .some(({ start, end }) =>
      match.errorCount === 0
        ? start <= match.start && end >= match.end
        : start < match.end && end > match.start,
    );
}

/**
 * Returns a function that names the kind of a label despite OCR errors. Each value of `vocabulary`
 * is a comma-separated list of keywords. Where matches overlap, the longer and more exact one
 * counts. Among the rest, the kind that is listed first wins. With `isAnchored`, a keyword must
 * start the text.
 */
export function createClassifier<Kind extends string>(
  vocabulary: Record<Kind, string>,
  { isAnchored = false } = {},
): (foldedText: string) => Kind | undefined {
  const keywords = (Object.keys(vocabulary) as Kind[]).flatMap((kind) =>
    vocabulary[kind].split(',').map((phrase) => compileKeyword(kind, phrase)),
  );
  const kindsByText = new Map<string, Kind | undefined>();

  function classifyText(foldedText: string): Kind | undefined {
    if (!/[A-Z]/.test(foldedText)) return undefined;
    const text = compactText(foldedText);
    const bigrams = new Set(listBigrams(text.letters));
    const matches = keywords
      .filter((keyword) => mayMatch(keyword, bigrams))
      .flatMap((keyword) => matchKeyword(text, keyword))
      .filter(({ start }) => !isAnchored || start === 0);
    return matches.find((match) => !isOutscored(match, matches))?.keyword.kind;
  }

  return (foldedText) => {
    if (kindsByText.size >= MAX_CACHE_SIZE) kindsByText.clear();
    if (!kindsByText.has(foldedText)) kindsByText.set(foldedText, classifyText(foldedText));
    return kindsByText.get(foldedText);
  };
}

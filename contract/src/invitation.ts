/** No 0, O, 1, I or L, which are mistaken for each other. */
const alphabet = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const codeLength = 8;

const wholeCode = new RegExp(`^[${alphabet}]{${codeLength}}$`);
/** The forms of a code within other text, from the most to the least certain. */
const codePatterns = [
  // In a link.
  /\/join\/([a-z\d-]{8,9})(?![a-z\d])/gi,
  // "ABCD-2345", unless it is the end of a phone number.
  /(?:^|[^\w-])([A-Z\d]{4}[-\u2010-\u2015\u30fc][A-Z\d]{4})\b/g,
  // "ABCD2345" or "ABCD 2345".
  /\b([A-Z\d]{4} ?[A-Z\d]{4})\b/g,
  // "abcd-2345".
  /\b([a-z\d]{4}[-\u2010-\u2015\u30fc][a-z\d]{4})\b/gi,
  // "abcd2345". It needs a digit, so that an eight-letter word does not match.
  /\b(?=[a-z]*\d)([a-z\d]{8})\b/gi,
];
// Spaces, dashes of every kind, and the invisible marks that chat apps add.
const separators =
  /[\s\-\u00ad\u200b-\u2015\u202a-\u202e\u2060-\u2069\u2212\u30fc]/g;

export const linkPrefix = "socialclock://";

/** `pick(n)` gives a secure random whole number below n. */
export function makeInviteCode(pick: (below: number) => number): string {
  return Array.from(
    { length: codeLength },
    () => alphabet[pick(alphabet.length)],
  ).join("");
}

/** "ABCD-2345" */
export function printInviteCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

export function invitationLink(code: string): string {
  return `${linkPrefix}join/${code}`;
}

/** The code in what was typed or pasted: the code itself, its link or the whole invitation. */
export function parseInvitation(input: string): string | null {
  const text = input.normalize("NFKC");
  // Last first: the group's name comes before the code, and may look like one.
  const matches = codePatterns.flatMap((pattern) =>
    Array.from(text.matchAll(pattern), (match) => match[1] ?? "").reverse(),
  );
  return (
    [text, ...matches]
      .map((candidate) => candidate.replace(separators, "").toUpperCase())
      .find((code) => wholeCode.test(code)) ?? null
  );
}

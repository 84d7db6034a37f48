/** Letters that NFKD does not decompose. */
const asciiEquivalents: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ħ: "h",
  ı: "i",
  ə: "a",
};

const katakanaOffset = "ア".charCodeAt(0) - "あ".charCodeAt(0);

/**
 * Maps spelling variants to one form: "München", "MUNCHEN" and "Muenchen", or hiragana and
 * katakana. Preserves "|" and "\n", so that one call can normalize the whole city list.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’`ʻʼ・=]/g, "")
    .replace(/[ßæœøłđðħıə]/g, (letter) => asciiEquivalents[letter] ?? letter)
    .replace(/([aou])e/g, "$1")
    .replace(/[ぁ-ゖ]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) + katakanaOffset),
    )
    .replace(/[ \t.,、/_()&–−-]+/g, " ");
}

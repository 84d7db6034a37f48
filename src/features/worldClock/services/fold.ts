const plainLetters: Record<string, string> = {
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

const kanaDistance = "ア".charCodeAt(0) - "あ".charCodeAt(0);

/**
 * One spelling for the ways in which people type a name: "München", "MUNCHEN" and "Muenchen", or
 * hiragana and katakana. Bars and line breaks stay, so a whole list can be folded in one call.
 */
export function fold(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’`ʻʼ]/g, "")
    .replace(/[ßæœøłđðħıə]/g, (letter) => plainLetters[letter] ?? letter)
    .replace(/([aou])e/g, "$1")
    .replace(/[ぁ-ゖ]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) + kanaDistance),
    )
    .replace(/[・=]/g, "")
    .replace(/[ \t.,、/_()&–-]+/g, " ");
}

/** Text with one form of each character (㈜ is (주), ７ is 7) and one space between words. */
export const plainText = text =>
  text.normalize('NFKC').replace(/\s+/g, ' ').trim();

/** Text as it is compared word by word: plain, in lower case, and with no punctuation. */
export const foldedText = text =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

/** A name, heading or label, less the case, spacing and punctuation that people vary. */
export const compactText = text => foldedText(text).replaceAll(' ', '');

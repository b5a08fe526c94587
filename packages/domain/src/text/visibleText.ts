// The Braille blank draws nothing either, though Unicode calls it a symbol.
const UNSEEN = /[\s\p{Default_Ignorable_Code_Point}\p{Cf}\u2800]/gu;

/** Without spaces, and without the characters that draw nothing. */
export function visibleText(text: string): string {
  return text.replace(UNSEEN, '');
}

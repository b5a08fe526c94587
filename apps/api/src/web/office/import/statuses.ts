import { plainWords } from './cells.ts';

const LEFT =
  /^[ti]$|\b(terminated|termed|leaver|left|resigned|retired|retiree|dismissed|deceased|redundant|separated|withdrawn|former|ex|ended|exited|offboarded|archived|disabled|deactivated|deleted|inactive|(not|non|no longer) (active|actif|employed)|inactif|sortie?|partie?|quitte|demission\w*|licencie\w*|retraitee?|decedee?|radiee?|terminee?|rupture|fin de contrat|ancien(ne)?|desactivee?|archivee?|ausgetreten|ausgeschieden|inaktiv)\b/;
/** Away for a while, or yet to go. */
const STILL_EMPLOYED =
  /\b(leave|absence|maternity|sick|notice|pending|conge|arret|maladie|preavis|prevue?)\b/;
const YES = /^(yes|y|true|1|x|oui|o|vrai|ja|wahr)$/;
const NO = /^(no|n|false|0|non|faux|nein|falsch)$/;
const ASKS_IF_EMPLOYED = /\b(active|actif|aktiv|enabled|employed)$/;

/** Whatever their heading. Not by "Inactive", which a licence or a fuel card can be too. */
export function arePlainlyStatuses(cells: string[]): boolean {
  const holds = (word: RegExp): boolean => cells.some((cell) => word.test(cell));
  return (
    holds(/^(active|current|employed|actif|présente?|en poste)$/i) &&
    holds(/^(terminated|leaver|left|resigned|sortie?|partie?)$/i)
  );
}

/** "No" means so under "Active", and "Yes" under "Leaver". */
export function meansLeft(status: string, heading: string): boolean {
  const [words, question] = [plainWords(status), plainWords(heading)];
  // Under other headings, "T" is "terminated" and "F" is "full-time".
  if (ASKS_IF_EMPLOYED.test(question) && /^[tf]$/.test(words)) return words === 'f';
  const answer = LEFT.test(question) ? YES : NO;
  return answer.test(words) || (LEFT.test(words) && !STILL_EMPLOYED.test(words));
}

import { plainWords } from './cells.ts';

export const FIELDS = [
  'email',
  'fullName',
  'firstName',
  'lastName',
  'employeeNumber',
  'team',
  'language',
  'title',
  'status',
  'leavingDate',
  'startDate',
] as const;
export type Field = (typeof FIELDS)[number];

const FIRST_NAME = 'first names?|firstname|given ?names?|forenames?|prenoms?|vorname|voornaam';
const LAST_NAME =
  'last ?name|surname|family ?name|nom (de famille|d usage|usuel)|nachname|familienname|achternaam|apellidos?';
const BARE_NAME = 'names?|noms?|naam|nombre';
const PERSON =
  'employee?|emp|ee|staff|worker|person|associate|colleague|salariee?|collaborateur|agent|mitarbeiter';
const NUMBER = 'number|num|no|nr|n|id|code|ref|reference|numero|identifiant';
const MAIL = 'e ?mail(add?resse?)?|mail|courriel|mel|adresse electronique|correo( electronico)?';
const WORK = 'work|business|company|corporate|office|pro|professionnel(le)?';

/**
 * For each field, as `plainWords` leaves them: the phrases that name it, best first, and the words
 * that may stand beside one. Any other word makes it another thing, such as "Licence end date".
 */
const VOCABULARY: Record<Field, { names: string[]; beside: string }> = {
  email: {
    names: [
      `(${WORK}) ?(${MAIL})|(${MAIL})( primary| address)* (${WORK})`,
      MAIL,
      `contact (${MAIL})`,
    ],
    beside: `${WORK}|add?resse?|contact|user|id`,
  },
  fullName: {
    names: [
      `full ?name|nom complet|(${LAST_NAME}|last|noms?) (et |and )?(${FIRST_NAME}|first)`,
      `(${FIRST_NAME}|first) (et |and )?(${LAST_NAME}|last|noms?)`,
      BARE_NAME,
      'display ?name|preferred name|nom (de naissance|patronymique)',
      `^(${PERSON}|driver|conducteur|chauffeur)$`,
    ],
    beside: 'payroll|naissance|patronymique',
  },
  firstName: {
    names: [`${FIRST_NAME}|^first$`, 'preferred first name'],
    beside: 'name|usuel|personal|payroll',
  },
  lastName: {
    names: [`${LAST_NAME}|^last$`, 'preferred last name'],
    beside: 'name|nom|personal|payroll',
  },
  employeeNumber: {
    names: [
      `(${PERSON}|personnel) ?(${NUMBER})|(${NUMBER}) (d |de |du )?(${PERSON})|matricule|personal ?(nummer|nr)|pers (no|nr)|pernr`,
      `(payroll|works|clock|file|driver) (${NUMBER})`,
      '^id$',
    ],
    beside: `${NUMBER}|paie|rh|hr`,
  },
  team: {
    names: [
      'team|equipe',
      'depot|agence|branch|hub',
      'site|location|base|etablissement|lieu de travail|standort',
      'department|dept|departement|service|abteilung|(business|org|organi[sz]ational) unit',
    ],
    beside: 'name|nom|home|work|office|rattachement|affectation',
  },
  language: {
    names: ['language|lang|locale|langue|sprache|taal|idioma'],
    beside: 'preferred|preference|default|code|key|preferee|communication|correspond[ae]nce',
  },
  title: {
    names: [
      '(app|user) ?role',
      'role|rolle',
      '(job|business|position) ?title|fonction|poste|emploi|metier|tatigkeit',
      'job|position|post|occupation|designation|function',
      'title|titre',
    ],
    beside: 'name|profile|occupe',
  },
  status: {
    names: [
      'status|statut|etat|situation|active|actif|enabled|employed|aktiv',
      'inactive|inactif|leaver|left|terminated|disabled|archived|sortie?',
    ],
    beside: 'is|has|employment|position|assignment|account|hr|contrat|emploi|compte',
  },
  leavingDate: {
    names: [
      'termination|terminated|term date|leaving|leaver? date|left|exit|separation|resignation|last (working )?day|sortie|depart|rupture|austritt(sdatum)?',
      'end|fin',
    ],
    beside:
      'date|on|employment|contract|contrat|emploi|work|worked|effective|actual|final|prevue|reelle|societe|entreprise|des effectifs',
  },
  startDate: {
    names: [
      're ?hire|reembauche',
      'hire|hired|start|joined|joining|entree|embauche|debut|eintritt(sdatum)?',
    ],
    beside: 'date|on|employment|contract|contrat|latest|last|most|recent|societe',
  },
};

const FILLER = `${PERSON}|driver|conducteur|chauffeur|s|of|the|d|de|du|l|la|le|primary|main|principale?|legal|current|required|optional|read only|details|information|description|libelle|intitule|dd|jj|mm|yyyy|aaaa|\\d`;

const NOT_THEIR_OWN = wholeWords(
  'managers?|mgr|supervisor|lead|leader|reports|approver|by|hr|emergency|kin|spouse|partner|' +
    'responsable|superieur|hierarchique|chef|rh|urgence|prevenir|conjoint|enfant|vorgesetzte[nr]?|notfall\\w*|' +
    'personal|private?|home|perso|personnel(le)?|privee?|domicile|secondary|alternat\\w+|other|recovery|previous|former|old|ancien(ne)?',
);

const PATTERNS = FIELDS.map((field) => {
  const { names, beside } = VOCABULARY[field];
  return {
    field,
    names: names.map(wholeWords),
    known: wholeWords([...names, beside, FILLER].join('|')),
  };
});

export interface Meaning {
  field: Field;
  /** Lower is better. */
  rank: number;
  /** Whether each of the heading's words is known. */
  isWhole: boolean;
}

export function meaningsOf(heading: string): Meaning[] {
  const words = headingWords(heading);
  return PATTERNS.flatMap(({ field, names, known }) => {
    const lengths = names.map((name) => words.match(name)?.[0].length ?? 0);
    // The longest phrase decides, so that "Display name" ranks behind "Name".
    const rank = lengths.indexOf(Math.max(...lengths));
    if (lengths[rank] === 0) return [];
    return { field, rank, isWhole: words.replace(known, '').trim() === '' };
  });
}

/** As in "Line manager e-mail" or "Personal e-mail". */
export function isNotTheirOwn(heading: string): boolean {
  return headingWords(heading).match(NOT_THEIR_OWN) !== null;
}

export function putsSurnameFirst(heading: string): boolean {
  return /\b(last|surname|family|noms?)\b.* (first|given|forename|prenom)/.test(
    headingWords(heading),
  );
}

/** In France, "N+1" is someone's manager. */
function headingWords(heading: string): string {
  return plainWords(heading.replace(/(?<=\w ?)#/, ' number').replace(/\bN ?\+ ?\d/i, 'manager'));
}

function wholeWords(pattern: string): RegExp {
  return new RegExp(`\\b(${pattern})\\b`, 'g');
}

const FIRST_NAMES =
  'Zoë Søren Niamh Amir Edda Ivo Rhea Otto Noémie Sam Kim Lee Ana Tom Priya Joe'.split(' ');
const SURNAMES =
  "Müller O'Brien Voss Pike Calder Marsh Ndlovu Faure Roy Hart Okafor Shah Ruiz Berg Novak Reid Quinn Diaz Lund Wood".split(
    ' ',
  );
const DEPOTS = ['Leeds', 'LEEDS ', 'York', 'Lyon'];
const TITLES = ['HGV Driver Class 1', 'Driver (nights)', 'Chauffeur-livreur', 'Account manager'];
const HEADER =
  'Employee #;Name;Surname;Line manager e-mail;Email - Primary Work;Role;Depot;Langue;Status;Leaving date';

function person(n: number) {
  const depot = DEPOTS[n % DEPOTS.length];
  return {
    number: String(n + 1).padStart(5, '0'),
    firstName: FIRST_NAMES[Math.floor(n / SURNAMES.length)],
    surname: SURNAMES[n % SURNAMES.length],
    manager: 'amir@harbour.example',
    email: ` E${n + 1}@Harbour.example`,
    title: n % 101 === 0 ? 'Depot manager' : TITLES[n % TITLES.length],
    depot,
    language: depot === 'Lyon' ? 'Français' : '',
    status: n % 50 === 7 ? 'On leave' : 'Active',
    leavingDate: n === 9 ? '31/12/2999' : '',
  };
}

/**
 * January's has 300 people, two past leavers and a faulty line. By February ten have joined, five
 * have moved, three have left and two are no longer listed.
 */
export function anUntidyExport(month: 'January' | 'February'): Buffer {
  const people = Array.from({ length: month === 'January' ? 300 : 310 }, (_, n) => person(n));
  if (month === 'February') {
    for (const mover of people.slice(20, 25)) mover.depot = 'Hull';
    for (const leaver of people.slice(30, 33)) leaver.status = 'Terminated';
    people.splice(40, 2);
  }
  people.push(
    { ...person(310), status: 'Terminated' },
    { ...person(311), leavingDate: '31-Mar-20' },
    { ...person(312), email: 'e313.harbour.example' },
  );
  const lines = people.map((cells) => Object.values(cells).join(';'));
  return Buffer.from([`Staff list;${month}`, '', HEADER, ...lines, ';;;'].join('\r\n'), 'latin1');
}

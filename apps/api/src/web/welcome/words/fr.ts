import { FLEET_MIN_DRIVERS } from '@fleet/domain';
import type { WelcomeWords } from './en.ts';

export const fr: WelcomeWords = {
  purpose:
    'L’application remarque vos trajets toute seule, et vous montre si votre conduite est sûre.',
  stores: { ios: 'Installer sur iPhone', android: 'Installer sur Android' },
  whoSees: {
    title: 'Ce que votre entreprise voit, et ne voit pas',
    points: [
      'Elle ne voit pas où vous allez. Vos itinéraires, vos trajets et vos notes ne sont montrés qu’à vous.',
      `Les responsables voient des chiffres qui couvrent au moins ${FLEET_MIN_DRIVERS}\u00A0conducteurs, et dont les vôtres ne peuvent pas être déduits.`,
      'Ils n’en voient davantage que si vous choisissez de participer à un défi, de réclamer un prix, de contester un événement, de déclarer votre distance ou de demander de l’aide.',
      'Les administrateurs voient si vous avez configuré l’application.',
    ],
  },
  privacy: 'Politique de confidentialité',
  page: {
    title: 'Installez l’application Fleet Driving',
    noStores: 'Demandez à votre entreprise où trouver l’application.',
    signIn:
      'Ouvrez-la ensuite, appuyez sur «\u00A0Se connecter\u00A0» et donnez l’adresse que votre entreprise a invitée. Vous recevez un code par e-mail, sans mot de passe à retenir.',
    qrCode: 'Un code QR qui ouvre cette page',
    scan: 'Scannez ce code avec votre téléphone, ou allez sur',
    print: 'Imprimez cette page pour l’afficher au dépôt.',
    office: 'Rapports et administration',
  },
  invitation: {
    subject: (company) => `${company} vous invite sur Fleet Driving Analysis`,
    reminder: (subject) => `Rappel\u00A0: ${subject}`,
    hello: (name) => `Bonjour ${name},`,
    invited: {
      driver: (company) =>
        `${company} vous invite à utiliser Fleet Driving Analysis pour vos trajets.`,
      manager: (company) => `${company} vous invite sur Fleet Driving Analysis comme responsable.`,
    },
    link: (name, url) => `${name}\u00A0: ${url}`,
    signIn: (address) =>
      `Ouvrez-la, appuyez sur «\u00A0Se connecter\u00A0» et donnez cette adresse\u00A0: ${address}. Vous recevez un code par e-mail, sans mot de passe à retenir.`,
    reports: 'Vos rapports, avec la même adresse',
    sender: (address) => `Cette invitation vient de ${address}, qui peut répondre à vos questions.`,
  },
};

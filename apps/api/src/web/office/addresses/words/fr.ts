import { fr as signIn } from '../../../../platform/pages/words/fr.ts';
import type { AddressWords } from './en.ts';

export const fr: AddressWords = {
  request: {
    subject: 'Confirmez votre nouvelle adresse pour Fleet Driving Analysis',
    paragraphs: (company, address, link) => [
      `${company} demande à remplacer votre adresse de connexion par ${address}.`,
      `Si cette boîte n’est lue que par vous, confirmez-la ici. Vous conservez vos trajets.\n${link}`,
      'Sinon, ne faites rien, et rien ne changera. Ne transmettez jamais ce lien\u00A0: quiconque lit la nouvelle boîte pourrait s’en servir pour voir vos trajets.',
    ],
  },
  forms: {
    ...signIn,
    address: {
      ...signIn.address,
      title: 'Confirmez votre nouvelle adresse',
      lead: 'Votre entreprise vous demande de vous connecter avec cette adresse. Ne continuez que si cette boîte n’est lue que par vous, car elle donne accès à vos trajets.',
    },
    code: { ...signIn.code, submit: 'Utiliser cette adresse', changeAddress: 'Retour' },
    mail: {
      ...signIn.mail,
      subject: 'Votre code pour confirmer votre nouvelle adresse Fleet Driving Analysis',
      code: (code) => `Votre code pour confirmer cette adresse est ${code}`,
    },
  },
  outcomes: {
    done: {
      title: 'Votre adresse est modifiée',
      message:
        'Ouvrez l’application dès maintenant et connectez-vous avec la nouvelle adresse, pour que l’enregistrement continue. Tous vos trajets sont conservés.',
    },
    refused: {
      title: 'Votre adresse n’a pas changé',
      message:
        'Ce n’est pas l’adresse demandée par votre entreprise, ou elle ne peut plus être utilisée. Rouvrez le lien, ou contactez votre administrateur.',
    },
    closed: {
      title: 'Ce lien ne fonctionne plus',
      message:
        'La demande a été retirée ou remplacée. Cherchez-en une plus récente dans l’application, sous Profil.',
    },
  },
};

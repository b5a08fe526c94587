import type { PageWords } from './en.ts';

export const fr: PageWords = {
  language: 'fr',
  address: {
    title: 'Connexion',
    lead: 'Utilisez l’adresse invitée par votre entreprise. Nous vous enverrons un code par e-mail.',
    label: 'E-mail professionnel',
    send: 'Envoyer le code',
    malformed: 'Saisissez une adresse e-mail, comme nom@entreprise.fr.',
    mailFailed:
      'L’e-mail n’a pas pu être envoyé. Vérifiez l’adresse, puis réessayez dans un instant.',
    tooMany: (when) => `Trop de codes ont été demandés. Réessayez ${when}.`,
  },
  code: {
    title: 'Consultez votre messagerie',
    sentTo: (digits) => `Nous avons envoyé un code à ${digits}\u00A0chiffres à`,
    life: (minutes) => `Il est valable ${minutes}\u00A0minutes.`,
    resentNotice: 'Un nouveau code est en route. Les précédents ne sont plus valables.',
    slowNotice:
      'L’e-mail met plus de temps que d’habitude. Le dernier code demandé sera valable dès son arrivée.',
    label: 'Code',
    submit: 'Se connecter',
    resend: 'Renvoyer un code',
    changeAddress: 'Changer d’adresse',
    malformed: (digits) => `Saisissez les ${digits}\u00A0chiffres reçus par e-mail.`,
    refusals: {
      wrong: 'Ce code est incorrect. Vérifiez le dernier e-mail reçu et réessayez.',
      no_tries_left: 'Trop d’essais incorrects. Demandez un nouveau code.',
      expired: 'Ce code a expiré. Demandez-en un nouveau.',
      used: 'Ce code a déjà été utilisé. Demandez-en un nouveau.',
    },
  },
  mail: {
    subject: 'Votre code de connexion Fleet Driving Analysis',
    code: (code) => `Votre code de connexion est ${code}`,
    life: (minutes) =>
      `Il est valable une seule fois, pendant ${minutes}\u00A0minutes, sur la page où vous l’avez demandé. Ne le communiquez à personne.`,
    unasked: 'Si vous ne l’avez pas demandé, vous pouvez ignorer cet e-mail.',
  },
  officeTitle: 'Rapports et administration',
  noAccess: {
    title: 'Cette adresse n’a pas d’accès',
    message:
      'Ces pages sont réservées aux responsables et aux administrateurs d’une entreprise active. Les conducteurs se connectent depuis l’application. Si vous devriez y avoir accès, adressez-vous à votre administrateur.',
    button: 'Utiliser une autre adresse',
  },
  notFound: {
    title: 'Page introuvable',
    message: 'Il n’y a rien à cette adresse. Vérifiez qu’elle a été saisie ou copiée en entier.',
    button: 'Aller à la page d’accueil',
  },
  failure: {
    title: 'Cela n’a pas fonctionné',
    attemptIsOver:
      'Cette demande de connexion a expiré. Fermez cette page et recommencez depuis l’application.',
    tooManyAttempts: (when) => `Trop de connexions proviennent de ce réseau. Réessayez ${when}.`,
    badForm: 'Le formulaire n’a pas pu être lu. Revenez en arrière et réessayez.',
    ourFault: 'Un problème est survenu de notre côté. Réessayez dans un instant.',
  },
};

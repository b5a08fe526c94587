import type { en } from './en.ts';

export const fr: typeof en = {
  languageName: 'Français',
  skip: 'Aller au contenu',
  tabs: 'Pages des responsables',
  backOffice: 'Administration',
  signOut: 'Se déconnecter',
  notFound: {
    title: 'Page introuvable',
    message: 'L’adresse est erronée, ou son contenu n’est plus partagé avec vous.',
  },
  refused: {
    title: 'Rien n’a été modifié',
    message: 'La page n’était plus à jour. Rouvrez-la pour voir ce qu’il en est.',
  },
};

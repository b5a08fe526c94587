export const en = {
  languageName: 'English',
  skip: 'Skip to the content',
  tabs: 'Managers’ pages',
  backOffice: 'Back office',
  signOut: 'Sign out',
  notFound: {
    title: 'Page not found',
    message: 'The address is wrong, or what it showed is no longer shared with you.',
  },
  refused: {
    title: 'Nothing was changed',
    message: 'The page was out of date. Open it again to see how things stand.',
  },
};

import accepts from 'accepts';
import { ApiError } from '../http/ApiError.ts';
import { replyWithError } from '../http/replyWithError.ts';
import type { Routes } from '../http/Routes.ts';
import { setUpPages } from './setUpPages.ts';
import { wordsForBrowser } from './words/wordsForBrowser.ts';

/** Whatever has no route. A browser gets a page, and any other caller the API's error. */
export const unknownRoutes: Routes = async (app) => {
  await setUpPages(app);
  await app.register(async (inner) => {
    inner.setErrorHandler(replyWithError);
    inner.setNotFoundHandler(async ({ raw }, reply) => {
      if (accepts(raw).type('json', 'html') !== 'html')
        throw new ApiError('not_found', 'No such route');
      const { language, notFound } = wordsForBrowser(raw);
      return reply
        .code(404)
        .viewAsync('src/platform/pages/messagePage', { language, buttonPath: '/', ...notFound });
    });
  });
};

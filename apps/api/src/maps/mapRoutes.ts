import { mapTokenSchema } from '@fleet/domain';
import { ApiError } from '../http/ApiError.ts';
import type { Routes } from '../http/Routes.ts';
import { replies } from '../http/schemas.ts';
import { signMapToken } from './mapToken.ts';

const schema = { summary: 'Get a short-lived MapKit JS token', response: replies(mapTokenSchema) };

export const mapRoutes: Routes = async (app, { mapKey, now }) => {
  app.get('/maps/token', { schema }, async () => {
    if (!mapKey) throw new ApiError('map_unavailable', 'This server has no map key');
    return signMapToken(mapKey, now());
  });
};

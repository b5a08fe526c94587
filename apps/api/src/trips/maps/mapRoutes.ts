import { mapSourceSchema, mapTokenSchema, type MapSource } from '@fleet/domain';
import { ApiError } from '../../platform/http/ApiError.ts';
import type { Routes } from '../../platform/http/Routes.ts';
import { replies } from '../../platform/http/schemas.ts';
import { signMapToken } from './mapToken.ts';
import { MAPLIBRE_PATH } from './mapLibreFiles.ts';

const schemas = {
  source: { summary: 'Ask which map Android draws', response: replies(mapSourceSchema) },
  token: { summary: 'Get a short-lived MapKit JS token', response: replies(mapTokenSchema) },
};

export const mapRoutes: Routes = async (app, { mapKey, mapStyleUrl: styleUrl, publicUrl, now }) => {
  app.get('/maps/source', { schema: schemas.source }, async (): Promise<MapSource> => {
    if (styleUrl) {
      return { provider: 'maplibre', origin: publicUrl, styleUrl, libraryPath: MAPLIBRE_PATH };
    }
    if (mapKey) return { provider: 'mapkit', origin: mapKey.origin };
    throw new ApiError('map_unavailable', 'This server has no map key and no map style');
  });

  app.get('/maps/token', { schema: schemas.token }, async () => {
    if (!mapKey) throw new ApiError('map_unavailable', 'This server has no map key');
    return signMapToken(mapKey, now());
  });
};

import { deletedReplySchema, vehicleFormSchema, vehicleSchema } from '@fleet/domain';
import type { Routes } from '../http/Routes.ts';
import { idParams, replies } from '../http/schemas.ts';
import { deleteVehicle, listVehicles, makeDefaultVehicle, saveVehicle } from './vehicles.ts';

const oneVehicle = { params: idParams, response: replies(vehicleSchema) };
const schemas = {
  list: { summary: 'List my vehicles, deleted ones too', response: replies(vehicleSchema.array()) },
  save: { ...oneVehicle, summary: 'Add or edit a vehicle', body: vehicleFormSchema },
  makeDefault: { ...oneVehicle, summary: 'Make a vehicle the default' },
  delete: { summary: 'Delete a vehicle', params: idParams, response: replies(deletedReplySchema) },
};

export const vehicleRoutes: Routes = async (app, { db, now }) => {
  app.get('/vehicles', { schema: schemas.list }, ({ user }) => listVehicles(db, user.id));

  app.put('/vehicles/:id', { schema: schemas.save }, ({ user, params, body }) =>
    saveVehicle(db, { userId: user.id, id: params.id }, body),
  );

  app.put('/vehicles/:id/default', { schema: schemas.makeDefault }, ({ user, params }) =>
    makeDefaultVehicle(db, { userId: user.id, id: params.id }),
  );

  app.delete('/vehicles/:id', { schema: schemas.delete }, async ({ user, params }) => {
    await deleteVehicle(db, { userId: user.id, id: params.id }, now());
    return { deletedId: params.id };
  });
};

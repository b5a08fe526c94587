import { deletedReplySchema, vehicleFormSchema, vehicleSchema } from '@fleet/domain';
import type { Routes } from '../platform/http/Routes.ts';
import { idParams, replies } from '../platform/http/schemas.ts';
import type { Account } from '../people/accounts.ts';
import { editOnce } from '../people/editOnce.ts';
import {
  deleteVehicle,
  listVehicles,
  makeDefaultVehicle,
  type VehicleKey,
} from '../people/vehicles/vehicles.ts';
import { changeVehicleAndRescore, saveVehicleAndRescore } from '../trips/saveVehicleAndRescore.ts';

const oneVehicle = { params: idParams, response: replies(vehicleSchema) };
const schemas = {
  list: { summary: 'List my vehicles, deleted ones too', response: replies(vehicleSchema.array()) },
  save: { ...oneVehicle, summary: 'Add or edit a vehicle', body: vehicleFormSchema },
  change: {
    ...oneVehicle,
    summary: 'Change some fields of a vehicle in use',
    body: vehicleFormSchema.partial(),
  },
  makeDefault: { ...oneVehicle, summary: 'Make a vehicle the default' },
  delete: { summary: 'Delete a vehicle', params: idParams, response: replies(deletedReplySchema) },
};

export const vehicleRoutes: Routes = async (app, { db, now }) => {
  app.get('/vehicles', { schema: schemas.list }, ({ user }) => listVehicles(db, user.id));

  app.put('/vehicles/:id', { schema: schemas.save }, (request) =>
    editOnce(db, request, (trx) => saveVehicleAndRescore(trx, keyOf(request), request.body, now())),
  );

  app.patch('/vehicles/:id', { schema: schemas.change }, (request) =>
    editOnce(db, request, (trx) =>
      changeVehicleAndRescore(trx, keyOf(request), request.body, now()),
    ),
  );

  app.put('/vehicles/:id/default', { schema: schemas.makeDefault }, (request) =>
    editOnce(db, request, (trx) => makeDefaultVehicle(trx, keyOf(request))),
  );

  app.delete('/vehicles/:id', { schema: schemas.delete }, async (request) => {
    await editOnce(db, request, (trx) => deleteVehicle(trx, keyOf(request), now()));
    return { deletedId: request.params.id };
  });
};

function keyOf({ user, params }: { user: Account; params: { id: string } }): VehicleKey {
  return { userId: user.id, id: params.id };
}

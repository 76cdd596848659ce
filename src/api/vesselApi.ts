import * as v from 'valibot';

import { nonEmptyStringSchema } from '../domain/schemas';
import type { VesselSelection } from '../domain/settings/vessel';
import type { ApiClient } from './ApiClient';

const selectionSchema: v.GenericSchema<VesselSelection> = v.object({
  currentVesselId: nonEmptyStringSchema,
});

export function fetchVesselSelection(client: ApiClient): Promise<VesselSelection> {
  return client.sendRequest({ method: 'GET', path: '/vessel', responseSchema: selectionSchema });
}

export function putVesselSelection(
  client: ApiClient,
  currentVesselId: string,
  stopLoops: boolean,
): Promise<VesselSelection> {
  return client.sendRequest({
    method: 'PUT',
    path: '/vessel',
    body: { currentVesselId, ...(stopLoops && { stopLoops }) },
    responseSchema: selectionSchema,
  });
}

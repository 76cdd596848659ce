import { object, type Schema, string } from 'yup';

import type { VesselSelection } from '../domain/vessel';
import type { ApiClient } from './ApiClient';

const selectionSchema: Schema<VesselSelection> = object({
  currentVesselId: string().required(),
}).required();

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

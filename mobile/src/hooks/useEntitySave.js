import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useApiMutation } from './useApi';

/**
 * Returns a mutation that updates the entity `id` under `path`, or creates one if `id` is undefined. Every
 * attempt to create sends the same generated id, so a retry after a timeout makes no duplicate.
 */
export function useEntitySave({ path, id, invalidatedResources }) {
  const [generatedId] = useState(() => randomUUID());
  return useApiMutation(
    (api, values) => (id ? api.put(`${path}/${id}`, values) : api.post(path, { ...values, id: generatedId })),
    invalidatedResources,
  );
}

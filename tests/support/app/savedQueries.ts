import { waitFor } from '@testing-library/react-native';
import { QUERY_PERSISTENCE } from '@/features/shell/services/persistedQueries';
import { createDeviceStorage } from '@/shared/storage/deviceStorage';

/** Waits until the JSON of the queries that the device keeps for `user` contains `text`. */
export function waitUntilSaved(user, text) {
  return waitFor(async () => {
    const savedQueries = await createDeviceStorage(user.id).read(QUERY_PERSISTENCE.entry);
    expect(JSON.stringify(savedQueries)).toContain(text);
  });
}

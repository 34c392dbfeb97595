import { Platform } from 'react-native';
import { MINIMUM_VERSIONS, type MinimumVersion } from '@/domain/appVersions/minimumVersion';
import type { FirebaseClients } from '@/shared/firebase/firebaseClients';
import { fetchDocument, getCollection } from '@/shared/firebase/firestoreReads';

/** Resolves to `null` if the operator has set no minimum for this platform. */
export function fetchMinimumVersion(firebase: FirebaseClients): Promise<MinimumVersion | null> {
  return fetchDocument(getCollection(firebase, MINIMUM_VERSIONS), Platform.OS);
}

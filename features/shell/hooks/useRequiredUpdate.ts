import { useQuery } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { isVersionBelow, type MinimumVersion } from '@/domain/appVersions/minimumVersion';
import { useServices } from '@/shared/services/appServices';
import { fetchMinimumVersion } from '../services/minimumVersionRepository';

/**
 * Returns the server's minimum version if this build is below it. It is read at start and on a
 * return to the foreground; the app stays usable while it is unknown.
 */
export function useRequiredUpdate(): MinimumVersion | null {
  const { firebase } = useServices();
  const { data: minimum } = useQuery({
    queryKey: ['minimumVersion'],
    queryFn: () => fetchMinimumVersion(firebase),
    gcTime: Infinity,
  });
  const version = Constants.expoConfig?.version;
  return minimum && version && isVersionBelow(version, minimum.version) ? minimum : null;
}

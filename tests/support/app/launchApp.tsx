import { cleanupAsync, render, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { deleteApp } from 'firebase/app';
import { signInWithCustomToken } from 'firebase/auth';
import { createDevServices } from '@/dev/client/createDevServices';
import { startApp } from '@/features/shell/services/startApp';
import { hideToast } from '@/shared/components/ui/toastStore';
import { createAuthPersistence } from '@/shared/firebase/createAuthPersistence';
import { ServicesContext } from '@/shared/services/appServices';
import { useStartup } from '@/shared/startup/startup';
import { endpoints, server } from '../server';
import { createTestDeviceServices } from './deviceServices';
import './functionsHost';
import './network';

let deviceServices;
let runningApp;
let stopApp;

beforeEach(() => {
  deviceServices = createTestDeviceServices();
});
afterEach(quitApp);

/**
 * Renders the real routes against the emulators, and returns the app's services. A second call in
 * one test is a restart: the device keeps its storage. `services` replaces single services.
 */
export async function launchApp({ user, path = '/', services: overrides } = {}) {
  await quitApp();
  const services = {
    ...createDevServices({
      appUrl: new URL(`http://127.0.0.1:${endpoints.ports.app}`),
      createPersistence: createAuthPersistence,
      deviceServices,
      projectId: endpoints.projectId,
    }),
    ...overrides,
  };
  const { auth } = services.firebase;
  auth.tenantId = server.auth.tenantId ?? null;
  if (user) await signInWithCustomToken(auth, await server.auth.createCustomToken(user.id));

  runningApp = auth.app;
  stopApp = startApp(services);
  render(
    <ServicesContext value={services}>
      <ExpoRoot context={getMockContext('app')} location={path} />
    </ServicesContext>,
  );
  await waitFor(() => expect(useStartup.getState().isStarting).toBe(false));
  return services;
}

/** Ends the app as the system would: nothing in memory survives. */
export async function quitApp() {
  if (!runningApp) return;
  await cleanupAsync();
  stopApp();
  hideToast();
  useStartup.setState(useStartup.getInitialState());
  await deleteApp(runningApp);
  runningApp = undefined;
}

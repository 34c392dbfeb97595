import './global.css';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { ConfigurationErrorScreen } from '@/features/shell/screens/ConfigurationErrorScreen';
import { startErrorReporting } from '@/shared/errors/startErrorReporting';
import { guardSessionRequests } from '@/shared/firebase/guardSessionRequests';
import { ServicesContext, type AppServices } from '@/shared/services/appServices';
import { addClockSync, loadClockOffset } from '@/shared/time/clock';

/** Starts the app on `services`. Both the production and the dev entry call this. */
export function registerApp(services: AppServices): void {
  // Auth reads its storage before its first request, so that request is guarded too.
  globalThis.fetch = addClockSync(guardSessionRequests(globalThis.fetch));
  void loadClockOffset();
  startErrorReporting(services.firebase);
  const routes = require.context('./app');
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  ));
}

export function registerConfigurationError(missingVariables: string[]): void {
  registerRootComponent(() => <ConfigurationErrorScreen missingVariables={missingVariables} />);
}

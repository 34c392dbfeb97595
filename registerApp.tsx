import './global.css';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { z } from 'zod';
import { ConfigurationErrorScreen } from '@/features/shell/screens/ConfigurationErrorScreen';
import { startApp } from '@/features/shell/services/startApp';
import { startErrorReporting } from '@/shared/errors/startErrorReporting';
import { guardSessionRequests } from '@/shared/firebase/guardSessionRequests';
import { ServicesContext, type AppServices } from '@/shared/services/appServices';
import { addClockSync, loadClockOffset } from '@/shared/time/clock';

// zod otherwise compiles each object schema on its first use, which costs a start more than it saves.
z.config({ jitless: true });

/** Starts the app on `services`. Both the production and the dev entry call this. */
export function registerApp(services: AppServices): void {
  globalThis.fetch = addClockSync(guardSessionRequests(globalThis.fetch));
  void loadClockOffset();
  startErrorReporting(services.firebase);
  startApp(services);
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

import { focusManager, onlineManager } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { buildErrorReport, logErrorReportContract } from '@/domain/errorReports/errorReport';
import { callFunction } from '@/shared/firebase/callFunction';
import type { FirebaseClients } from '@/shared/firebase/firebaseClients';
import { createDeviceStorage } from '@/shared/storage/deviceStorage';
import { createErrorReportQueue } from './errorReportQueue';
import { subscribeToErrors } from './reportError';

/** Sends what reportError receives to the server's log. Returns a function that stops it. */
export function startErrorReporting(firebase: FirebaseClients): () => void {
  const build = `${Constants.expoConfig?.version} ${Platform.OS} ${Platform.Version}`;
  const queue = createErrorReportQueue(createDeviceStorage('error-reports'), (report) =>
    callFunction(firebase, logErrorReportContract, report),
  );
  void queue.sendReports();

  const subscriptions = [
    subscribeToErrors((error, source) => queue.addReport(buildErrorReport(error, source, build))),
    onlineManager.subscribe(() => void queue.sendReports()),
    focusManager.subscribe(() => void queue.sendReports()),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

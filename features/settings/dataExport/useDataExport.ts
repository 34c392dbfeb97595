import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useAccount } from '@/shared/account/account';
import { useServices } from '@/shared/services/appServices';
import { exportPhotos, exportRecords, type ExportProgress } from './dataExport';

const EXPORTERS = { records: exportRecords, photos: exportPhotos };
export type ExportKind = keyof typeof EXPORTERS;

interface DataExport {
  startExport: () => void;
  isRunning: boolean;
  /** Of the running or completed export. */
  progress: ExportProgress | null;
  error: Error | null;
}

/** Unmounting cancels the export, so that no share sheet opens over another screen. */
export function useDataExport(kind: ExportKind): DataExport {
  const account = useAccount();
  const services = useServices();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => void (isMountedRef.current = false);
  }, []);

  function reportProgress(nextProgress: ExportProgress): void {
    if (!isMountedRef.current) throw new Error(`the export of ${kind} is cancelled`);
    setProgress(nextProgress);
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: () => EXPORTERS[kind]({ account, services, onProgress: reportProgress }),
    onMutate: () => setProgress(null),
    onError: () => setProgress(null),
  });
  return { startExport: mutate, isRunning: isPending, progress, error };
}

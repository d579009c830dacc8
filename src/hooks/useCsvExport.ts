import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import type {ReceiptCriteria} from '../../domain/receiptFilter';
import {iterateReceiptPages} from '../services/api/receipts';
import {buildExportPath} from '../services/documents/exportPath';
import {CSV_MIME, exportReceiptsCsv} from '../services/documents/exportReceiptsCsv';
import {useOrganization} from './useOrganization';
import {usePlatform} from './usePlatform';
import {useWorkspace} from './useWorkspace';

interface CsvExport {
  isRunning: boolean;
  rowCount: number;
  error: unknown;
  /** Writes the file and opens the share sheet. */
  startExport(): void;
  /** Stops a running export and clears `error`. */
  cancelExport(): void;
}

export function useCsvExport(criteria: ReceiptCriteria, onShared: () => void): CsvExport {
  const {firebase, files, sharing} = usePlatform();
  const {orgId, cacheDirectory} = useWorkspace();
  const {receiptPrefix} = useOrganization().organization;
  const [rowCount, setRowCount] = useState(0);
  const controllerRef = useRef<AbortController>(null);

  const mutation = useMutation({
    async mutationFn(signal: AbortSignal) {
      const filePath = `${buildExportPath(cacheDirectory, `${receiptPrefix} receipts`, criteria)}.csv`;
      const pages = iterateReceiptPages(firebase, orgId, criteria);
      if ((await exportReceiptsCsv(files, {pages, filePath, signal, onProgress: setRowCount})) === 'completed') {
        await sharing.shareFile({path: filePath, mime: CSV_MIME});
      }
    },
  });
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    isRunning: mutation.isPending,
    rowCount,
    error: mutation.error,
    startExport() {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      setRowCount(0);
      mutation.mutate(controllerRef.current.signal, {onSuccess: onShared});
    },
    cancelExport() {
      controllerRef.current?.abort();
      mutation.reset();
    },
  };
}

import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {ImportedDonor} from '../../domain/callables/donorImport';
import {type DonorTable, readTable} from '../services/donorImport/readTable';
import {sendImport} from '../services/donorImport/sendImport';
import {usePlatform} from './usePlatform';
import {useWorkspace} from './useWorkspace';

/** Resolves to null if the user closes the picker. */
export function usePickDonorTable(): UseMutationResult<DonorTable | null, Error, void> {
  const {files} = usePlatform();
  return useMutation({
    async mutationFn() {
      const file = await files.pickFile();
      return file && readTable(files, file);
    },
  });
}

/** Resolves to the number of donors that were created. */
export function useSendImport(
  onProgress: (sentCount: number) => void,
): UseMutationResult<number, Error, ImportedDonor[]> {
  const {firebase} = usePlatform();
  const {orgId} = useWorkspace();
  return useMutation({mutationFn: donors => sendImport(firebase, orgId, donors, onProgress)});
}

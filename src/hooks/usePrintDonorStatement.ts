import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {DonorStatement} from '../services/documents/donorStatement';
import {printDonorStatement} from '../services/documents/printDonorStatement';
import {useOrganization} from './useOrganization';
import {usePlatform} from './usePlatform';
import {useWorkspace} from './useWorkspace';

type StatementRequest = Pick<DonorStatement, 'donor' | 'financialYear' | 'language'>;

/** Owner only. Resolves to the path of the PDF. */
export function usePrintDonorStatement(): UseMutationResult<string, Error, StatementRequest> {
  const platform = usePlatform();
  const workspace = useWorkspace();
  const {organization} = useOrganization();
  return useMutation({
    mutationFn: request => printDonorStatement(platform, workspace, {...request, organization, printedAt: Date.now()}),
  });
}

import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/ui';
import {type LocalDonor, useSaveDonor} from '../../hooks/useDonors';

/** Returns a function that archives or restores a donor and reports the outcome in a toast. */
export function useSetArchived(): (donor: LocalDonor, archived: boolean, rejectedEntryId?: string) => void {
  const {t} = useTranslation();
  const showToast = useToast();
  const saveDonor = useSaveDonor();
  return (donor, archived, rejectedEntryId) => {
    // Unlike the callbacks of `mutate`, these also run if the change unmounts the caller.
    saveDonor.mutateAsync({...donor, donorId: donor.id, archived, rejectedEntryId}).then(
      () => showToast(t(archived ? 'donors.archivedToast' : 'donors.restoredToast')),
      () => showToast(t('sync.storageError'), 'error'),
    );
  };
}

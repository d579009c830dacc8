import {useNavigation} from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {canChangeDocument} from '../../../domain/ownership';
import {Banner, ListCard, ListRow, Sheet} from '../../components/ui';
import type {LocalDonor} from '../../hooks/useDonors';
import {useOrganization} from '../../hooks/useOrganization';
import {DeleteDonorSheet} from './DeleteDonorSheet';
import {useSetArchived} from './useSetArchived';

interface DonorMenuSheetProps {
  donor: LocalDonor;
  isOpen: boolean;
  onClose(): void;
}

/** Offers Edit, Archive or Restore, and Delete, or says who may use them. */
export function DonorMenuSheet({donor, isOpen, onClose}: DonorMenuSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canChange = canChangeDocument(useOrganization().member, donor.createdBy);
  const setArchived = useSetArchived();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  function openForm(): void {
    onClose();
    navigation.navigate('DonorForm', {donorId: donor.id});
  }

  function toggleArchived(): void {
    onClose();
    setArchived(donor, !donor.archived);
  }

  function askToDelete(): void {
    onClose();
    setIsDeleteSheetOpen(true);
  }

  return (
    <>
      <Sheet isOpen={isOpen} title={donor.name} onClose={onClose}>
        {canChange ? (
          <ListCard>
            <ListRow icon={Pencil} title={t('common.edit')} onPress={openForm} />
            <ListRow
              icon={donor.archived ? ArchiveRestore : Archive}
              title={t(donor.archived ? 'donors.restore' : 'donors.archive')}
              subtitle={t(donor.archived ? 'donors.restoreHint' : 'donors.archiveHint')}
              onPress={toggleArchived}
            />
            <ListRow icon={Trash2} tone="error" title={t('common.delete')} onPress={askToDelete} />
          </ListCard>
        ) : (
          <Banner tone="neutral" message={t('reasons.DONOR_NOT_OWNED')} />
        )}
      </Sheet>
      <DeleteDonorSheet donor={donor} isOpen={isDeleteSheetOpen} onClose={() => setIsDeleteSheetOpen(false)} />
    </>
  );
}

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PendingItemCard} from '../../components/PendingItemCard';
import {PendingItemSheet} from '../../components/PendingItemSheet';
import {SectionHeader} from '../../components/ui';
import {type LocalPendingItem, usePendingItems} from '../../hooks/usePendingItems';

export function DonorPendingItems({donorId}: {donorId: string}): React.JSX.Element {
  const {t} = useTranslation();
  const items = usePendingItems().filter(item => item.donorId === donorId);
  const [sheet, setSheet] = useState<{item: LocalPendingItem; isOpen: boolean} | null>(null);
  return (
    <>
      {items.length > 0 && <SectionHeader title={t('pending.title')} />}
      {items.map(item => (
        <PendingItemCard key={item.id} item={item} onPress={() => setSheet({item, isOpen: true})} />
      ))}
      {sheet && <PendingItemSheet {...sheet} onClose={() => setSheet({...sheet, isOpen: false})} />}
    </>
  );
}

import type {UseMutationResult} from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, ConfirmSheet, Screen, Text} from '../../components/ui';
import {UnsentWorkList} from '../../components/UnsentWorkList';
import {useSharing} from '../../components/useSharing';
import type {UnsentItemText} from '../../hooks/useUnsentWork';

interface UnsentWorkHandoffProps {
  header: ReactNode;
  orgName: string;
  items: UnsentItemText[];
  leave: UseMutationResult<void, Error, void>;
}

/** Lets a former member pass their unsent work to the owner before it is erased. */
export function UnsentWorkHandoff({header, orgName, items, leave}: UnsentWorkHandoffProps): React.JSX.Element {
  const {t} = useTranslation();
  const {shareText} = useSharing();
  const [isEraseOpen, setIsEraseOpen] = useState(false);

  function shareItems(): void {
    const paragraphs = items.map(({title, details}, index) => `${index + 1}. ${title}\n${details}`.trim());
    shareText([t('members.accessEnded.shareHeading', {orgName}), ...paragraphs].join('\n\n'));
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <Button icon={Share2} label={t('members.accessEnded.share')} onPress={shareItems} />
          <Button variant="secondary" label={t('members.accessEnded.erase')} onPress={() => setIsEraseOpen(true)} />
        </>
      }>
      <Text variant="heading">{t('members.accessEnded.title', {orgName})}</Text>
      <Banner message={t('members.accessEnded.unsentWarning')} />
      <UnsentWorkList items={items} />
      <ConfirmSheet
        isDestructive
        isOpen={isEraseOpen}
        title={t('members.accessEnded.eraseTitle')}
        message={t('members.accessEnded.eraseMessage')}
        confirmLabel={t('members.accessEnded.confirmErase')}
        isLoading={leave.isPending}
        error={leave.error}
        onConfirm={leave.mutate}
        onClose={() => setIsEraseOpen(false)}
      />
    </Screen>
  );
}

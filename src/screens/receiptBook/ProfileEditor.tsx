import {type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, DiscardGuard, ErrorBanner, Header, Screen, useToast} from '../../components/ui';
import type {SaveProfileMutation} from '../../hooks/useReceiptBook';

interface ProfileEditorProps {
  title: string;
  headerAction?: ReactNode;
  mutation: SaveProfileMutation;
  hasChanges: boolean;
  onSave(): void;
  children: ReactNode;
}

/** The layout of a screen that edits part of the organization's profile. It closes once `mutation` succeeds. */
export function ProfileEditor({
  title,
  headerAction,
  mutation,
  hasChanges,
  onSave,
  children,
}: ProfileEditorProps): React.JSX.Element {
  const {t} = useTranslation();
  const showToast = useToast();
  const {error, isPending, isSuccess} = mutation;

  useEffect(() => {
    if (isSuccess) {
      showToast(t('common.saved'));
    }
  }, [isSuccess, showToast, t]);

  return (
    <Screen
      header={<Header title={title}>{headerAction}</Header>}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button label={t(error ? 'common.retry' : 'common.save')} isLoading={isPending} onPress={onSave} />
        </>
      }>
      {children}
      <DiscardGuard hasChanges={hasChanges} isSaved={isSuccess} />
    </Screen>
  );
}

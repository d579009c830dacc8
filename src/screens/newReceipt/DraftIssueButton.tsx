import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from '../../components/ui';
import type {Draft} from '../../services/drafts/draft';

interface DraftIssueButtonProps {
  draft: Draft;
  isLoading: boolean;
  onIssue(draft: Draft): void;
  /** Checks for the draft's receipt before it opens the form. */
  onEdit(): void;
}

/** The main action of a waiting draft: Issue, or the explicit decision that its rejection needs. */
export function DraftIssueButton({draft, isLoading, onIssue, onEdit}: DraftIssueButtonProps): React.JSX.Element {
  const {t} = useTranslation();

  function selectAction(): Pick<ButtonProps, 'label' | 'onPress'> {
    switch (draft.rejection?.reason) {
      case 'DUPLICATE_UTR':
        return {
          label: t('newReceipt.drafts.issueWithSameUtr'),
          onPress: () => onIssue({...draft, isDuplicateUtrConfirmed: true}),
        };
      case 'PENDING_ITEM_ALREADY_COLLECTED':
      case 'PENDING_ITEM_UNAVAILABLE':
      case 'RECEIPT_ALREADY_CANCELLED':
        return {
          label: t('newReceipt.drafts.issueSeparately'),
          onPress: () => onIssue({...draft, correction: null, values: {...draft.values, pendingItemId: null}}),
        };
      case 'RECEIPT_CONFLICT':
        return {label: t('newReceipt.drafts.viewReceipt'), onPress: onEdit};
      default:
        return {label: t('newReceipt.issue'), onPress: () => onIssue(draft)};
    }
  }

  return <Button isLoading={isLoading} {...selectAction()} />;
}

import {StackActions, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Receipt} from '../../../domain/receipt';
import {LanguageChips} from '../../components/LanguageChips';
import {ReceiptCard} from '../../components/ReceiptCard';
import {Badge, Header, Screen} from '../../components/ui';
import {usePlatform} from '../../hooks/usePlatform';
import {useLanguage} from '../../hooks/useSession';
import {buildReceiptSummary} from '../../services/documents/receiptSummary';
import {IssuedAnimation} from './IssuedAnimation';
import {ReceiptActions} from './ReceiptActions';
import {ReceiptMenu} from './ReceiptMenu';
import {ReceiptRecord} from './ReceiptRecord';
import {SummaryRow} from './SummaryRow';

export function ReceiptView({receipt, isNew}: {receipt: Receipt; isNew: boolean}): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [language, setLanguage] = useState(useLanguage());
  const summary = buildReceiptSummary(receipt, language, usePlatform().firebase.functionsUrl);
  const isIssued = receipt.status === 'issued';
  const card = <ReceiptCard receipt={receipt} language={language} />;

  return (
    <Screen
      header={
        <Header title={t('receipt.title', {number: receipt.number})}>
          <Badge label={t(`common.statuses.${receipt.status}`)} tone={isIssued ? 'success' : 'error'} />
          <ReceiptMenu receipt={receipt} />
        </Header>
      }
      footer={
        <ReceiptActions
          receipt={receipt}
          language={language}
          summary={summary}
          onNextReceipt={isNew ? () => navigation.dispatch(StackActions.replace('NewReceipt')) : undefined}
        />
      }>
      {isNew && isIssued ? <IssuedAnimation>{card}</IssuedAnimation> : card}
      <LanguageChips value={language} onChange={setLanguage} isCentered />
      <SummaryRow summary={summary} mobile={receipt.donorMobile} />
      <ReceiptRecord receipt={receipt} />
    </Screen>
  );
}

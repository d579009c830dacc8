import {useTranslation} from 'react-i18next';
import {Header, ListSkeleton, Screen} from '../../components/ui';

export default function DonorStatementScreen(): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <Screen header={<Header title={t('receipt.statement.title')} />}>
      <ListSkeleton />
    </Screen>
  );
}

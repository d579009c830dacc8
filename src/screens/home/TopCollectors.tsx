import {useNavigation} from '@react-navigation/native';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Divider} from 'react-native-paper';
import {formatRupees} from '../../../domain/money';
import {applyCurrentNames, type NamedReportRow} from '../../../domain/report';
import {Amount, Avatar, ListRow, SectionHeader, Text} from '../../components/ui';
import {useMembersByUid} from '../../hooks/useMembersByUid';
import {useOpenHistory} from '../../hooks/useOpenHistory';
import {useOrganization} from '../../hooks/useOrganization';
import {colors} from '../../theme';

const TOP_COLLECTOR_COUNT = 5;

export function TopCollectors({collectors}: {collectors: NamedReportRow[]}): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const eventId = useOrganization().organization.currentEventId;
  const topCollectors = applyCurrentNames(collectors.slice(0, TOP_COLLECTOR_COUNT), useMembersByUid());
  const openHistory = useOpenHistory();

  return (
    <View>
      <SectionHeader
        title={t('home.topCollectors')}
        action={{label: t('home.members'), onPress: () => navigation.navigate('Members')}}
      />
      {collectors.length === 0 && <Text color={colors.secondaryText}>{t('home.noCollectors')}</Text>}
      {topCollectors.map(({key, name, totalPaise, receiptCount}, index) => (
        <Fragment key={key}>
          {index > 0 && <Divider />}
          <ListRow
            leading={<Avatar name={name} />}
            title={name}
            subtitle={t('home.inThisEvent', {receipts: t('common.receiptCount', {count: receiptCount})})}
            accessibilityLabel={`${name}, ${formatRupees(totalPaise)}`}
            trailing={<Amount amountPaise={totalPaise} variant="strong" isTabular />}
            onPress={() => openHistory({period: {type: 'event', eventId}, collectorUid: key})}
          />
        </Fragment>
      ))}
    </View>
  );
}

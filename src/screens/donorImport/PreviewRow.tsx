import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {formatMobileNumber} from '../../../domain/mobileNumber';
import {Avatar, Badge, ListRow} from '../../components/ui';
import type {DonorRow} from '../../services/donorImport/planImport';

export function PreviewRow({row}: {row: DonorRow}): React.JSX.Element {
  const {t} = useTranslation();
  const badge = <Badge tone="neutral" label={t('donorImport.row', {number: row.rowNumber})} />;
  if ('problem' in row) {
    return (
      <ListRow
        icon={TriangleAlert}
        tone="error"
        title={row.name || t('donorImport.noName')}
        subtitle={t(`donorImport.rowProblems.${row.problem}`, {value: row.value})}
        trailing={badge}
      />
    );
  }
  const {name, mobile, address} = row.donor;
  const details = [mobile ? formatMobileNumber(mobile) : t('donors.noMobile'), address].filter(Boolean);
  return (
    <ListRow leading={<Avatar name={name} size={40} />} title={name} subtitle={details.join(' · ')} trailing={badge} />
  );
}

import {useNavigation} from '@react-navigation/native';
import Palette from 'lucide-react-native/icons/palette';
import QrCode from 'lucide-react-native/icons/qr-code';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import type {Organization} from '../../../domain/organization';
import {Card, ListRow, Text} from '../../components/ui';
import {useMembersByUid} from '../../hooks/useMembersByUid';
import {useOrganization} from '../../hooks/useOrganization';
import {spacing} from '../../theme';

const STEPS = [
  {name: 'upi', icon: QrCode, route: 'UpiSettings'},
  {name: 'design', icon: Palette, route: 'ReceiptDesign'},
  {name: 'invite', icon: UserPlus, route: 'InviteMember'},
] as const;

function hasCustomDesign({logoPath, receiptDesign: {color, ...optionalParts}}: Organization): boolean {
  return color !== 'maroon' || [logoPath, ...Object.values(optionalParts)].some(part => part !== null);
}

/** Lists the steps that the owner has not completed, and renders nothing once there are none. */
export function SetupSteps(): React.JSX.Element | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {organization} = useOrganization();
  const isDoneByStep = {
    upi: organization.upiQrPath !== null,
    design: hasCustomDesign(organization),
    invite: useMembersByUid().size > 1,
  };
  const remainingSteps = STEPS.filter(({name}) => !isDoneByStep[name]);
  if (remainingSteps.length === 0) {
    return null;
  }

  return (
    <Card style={styles.card}>
      <Text variant="strong" role="heading">
        {t('home.setup.title')}
      </Text>
      {remainingSteps.map(({name, icon, route}, index) => (
        <Fragment key={name}>
          {index > 0 && <Divider />}
          <ListRow
            icon={icon}
            title={t(`home.setup.${name}`)}
            subtitle={t(`home.setup.${name}Hint`)}
            onPress={() => navigation.navigate(route)}
          />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: 0, paddingBottom: spacing.xs}});

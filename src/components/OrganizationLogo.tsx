import {Image, StyleSheet} from 'react-native';
import {useMediaUri} from '../hooks/useMedia';
import {useOrganization} from '../hooks/useOrganization';
import {radii} from '../theme';
import {Avatar} from './ui';

/** The current organization's logo, or its initials while it has none. */
export function OrganizationLogo({size}: {size: number}): React.JSX.Element {
  const {name, logoPath} = useOrganization().organization;
  const uri = useMediaUri(logoPath);
  return uri ? (
    <Image aria-hidden source={{uri}} resizeMode="contain" style={[styles.logo, {width: size, height: size}]} />
  ) : (
    <Avatar name={name} size={size} />
  );
}

const styles = StyleSheet.create({logo: {borderRadius: radii.badge}});

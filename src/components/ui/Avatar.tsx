import {StyleSheet, View} from 'react-native';
import {avatarPalettes, type ColorPair, radii, tones} from '../../theme';
import {getInitials} from './initials';
import {Text} from './Text';

function selectPalette(name: string): ColorPair {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarPalettes[checksum % avatarPalettes.length] ?? tones.primary;
}

export function Avatar({name, size = 44}: {name: string; size?: number}): React.JSX.Element {
  const {foreground, background} = selectPalette(name);
  return (
    <View aria-hidden style={[styles.avatar, {width: size, height: size, backgroundColor: background}]}>
      <Text variant="strong" fontSize={Math.round(size * 0.35)} color={foreground} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({avatar: {borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center'}});

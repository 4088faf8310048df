import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, toneColors, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

export interface IconTileProps {
  icon: IconName;
  tone: Tone;
}

export function IconTile({ icon, tone }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconGlyph } from '../../components/Icon';
import { TONES, type Tone } from '../../theme/colors';
import { radius } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';

interface IconTileProps {
  icon: IconGlyph;
  tone?: Tone;
}

/** An icon on a tinted square, for the leading edge of a list row. */
export function IconTile({ icon, tone = 'accent' }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon glyph={icon} size={17} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
});

import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type ImageRequireSource } from 'react-native';

import type { ExchangeId, Instrument } from '../engine/instrument';
import { SOURCE_NAMES } from '../format/labels';
import { radius } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { COIN_LOGOS, EXCHANGE_LOGOS } from './logoImages';
import { Text } from './Text';

const MONOGRAM_FONT_RATIO = 0.36;

interface LogoProps {
  image: ImageRequireSource | undefined;
  /** Its first two characters form the monogram that replaces a missing image. */
  name: string;
  size: number;
}

function Logo({ image, name, size }: LogoProps): ReactNode {
  const { colors } = useTheme();
  const dimensions = { width: size, height: size };
  if (image !== undefined) {
    return (
      <Image
        aria-hidden
        source={image}
        fadeDuration={0}
        style={[styles.image, dimensions, { borderColor: colors.border }]}
      />
    );
  }
  return (
    <View aria-hidden style={[styles.monogram, dimensions, { backgroundColor: colors.monogram }]}>
      <Text
        variant="badge"
        color="onPrimary"
        allowFontScaling={false}
        style={{ fontSize: size * MONOGRAM_FONT_RATIO, lineHeight: size / 2 }}
      >
        {name.slice(0, 2)}
      </Text>
    </View>
  );
}

interface AssetLogoProps {
  asset: Pick<Instrument, 'kind' | 'base'>;
  size?: number;
}

export function AssetLogo({ asset, size = 36 }: AssetLogoProps): ReactNode {
  const image = asset.kind === 'crypto' ? COIN_LOGOS.get(asset.base) : undefined;
  return <Logo image={image} name={asset.base} size={size} />;
}

export function ExchangeLogo({ exchangeId }: { exchangeId: ExchangeId }): ReactNode {
  return <Logo image={EXCHANGE_LOGOS.get(exchangeId)} name={SOURCE_NAMES[exchangeId]} size={28} />;
}

const styles = StyleSheet.create({
  image: { borderRadius: radius.pill, borderWidth: StyleSheet.hairlineWidth },
  monogram: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});

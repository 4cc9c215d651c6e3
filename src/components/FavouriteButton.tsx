import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { playHaptic } from '../theme/haptics';
import { spring } from '../theme/motion';
import { IconButton } from './IconButton';

const START_SCALE = 0.7;

interface FavouriteButtonProps {
  symbol: string;
  isFavourite: boolean;
  onChange: (isFavourite: boolean) => void;
  variant: 'muted' | 'plain';
}

export function FavouriteButton({
  symbol,
  isFavourite,
  onChange,
  variant,
}: FavouriteButtonProps): ReactNode {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress(): void {
    playHaptic('selection');
    scale.set(START_SCALE);
    scale.set(withSpring(1, spring.favourite));
    onChange(!isFavourite);
  }

  return (
    <Animated.View style={animatedStyle}>
      <IconButton
        icon={Star}
        label={isFavourite ? `Remove ${symbol} from favourites` : `Add ${symbol} to favourites`}
        onPress={handlePress}
        variant={variant}
        color={isFavourite ? 'favourite' : 'textMuted'}
        isFilled={isFavourite}
      />
    </Animated.View>
  );
}

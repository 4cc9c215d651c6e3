import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';

import { fontFamily } from './typography';

export const fontAssets = {
  [fontFamily.regular]: IBMPlexSans_400Regular,
  [fontFamily.medium]: IBMPlexSans_500Medium,
  [fontFamily.semibold]: IBMPlexSans_600SemiBold,
  [fontFamily.mono]: IBMPlexMono_500Medium,
};

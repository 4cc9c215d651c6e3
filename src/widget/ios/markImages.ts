import type { ImageRequireSource } from 'react-native';

export const MARK_IMAGES = {
  light: require('../../../assets/widget/mark-light.png') as ImageRequireSource,
  dark: require('../../../assets/widget/mark-dark.png') as ImageRequireSource,
  lockScreen: require('../../../assets/widget/mark-lock-screen.png') as ImageRequireSource,
};

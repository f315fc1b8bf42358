import type { ModalProps, ViewStyle } from 'react-native';

export interface OverlayFade {
  animationType: ModalProps['animationType'];
  style?: ViewStyle;
}

export const overlayFade: OverlayFade = { animationType: 'fade' };

import { StyleSheet, type ViewStyle } from 'react-native';
import type { OverlayFade } from './overlayFade';

const { fadeIn } = StyleSheet.create({
  fadeIn: {
    animationDuration: '200ms',
    animationKeyframes: { from: { opacity: 0 }, to: { opacity: 1 } },
  } as ViewStyle,
});

// The web's Modal has no role, focus or Escape key until its own fade is over, so its content fades.
export const overlayFade: OverlayFade = { animationType: 'none', style: fadeIn };

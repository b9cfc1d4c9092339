import { BlurView } from '@react-native-community/blur';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { BlurOverlayProps } from '../platformServices';

export function BlurOverlay({ color, isDark }: BlurOverlayProps): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      {/* Not linked on Android: see react-native.config.js. */}
      {Platform.OS === 'ios' && (
        <BlurView
          style={StyleSheet.absoluteFill}
          blurType={isDark ? 'dark' : 'light'}
          blurAmount={25}
          reducedTransparencyFallbackColor={color}
        />
      )}
      <View style={[StyleSheet.absoluteFill, styles.tint, { backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Opaque enough to hide the content where the blur draws nothing.
  tint: { opacity: 0.98 },
});

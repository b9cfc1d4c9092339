import { BlurView } from '@react-native-community/blur';
import { render, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { BlurOverlay } from './BlurOverlay';

test.each([
  ['ios', 1],
  ['android', 0],
])('on %s draws %d blur view under a near-opaque layer', (platform, expectedBlurViewCount) => {
  jest.replaceProperty(Platform, 'OS', platform);
  render(<BlurOverlay color="#F5F4F0" isDark={false} />);

  const topLayerStyle = StyleSheet.flatten(screen.toJSON().children.at(-1).props.style);
  expect(screen.UNSAFE_queryAllByType(BlurView)).toHaveLength(expectedBlurViewCount);
  expect(topLayerStyle).toMatchObject({ ...StyleSheet.absoluteFill, backgroundColor: '#F5F4F0' });
  expect(topLayerStyle.opacity).toBeGreaterThan(0.95);
});

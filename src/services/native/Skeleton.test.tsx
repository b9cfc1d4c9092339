import { fireEvent, render, screen } from '@testing-library/react-native';
import { Skeleton } from './Skeleton';

// Fails without patches/react-native-skeleton-placeholder: the gradient then has no size.
test('stretches the shimmer gradient over the blocks', () => {
  jest.useFakeTimers();
  const blocks = [{ width: '100%', height: 72, borderRadius: 20 }];
  render(<Skeleton blocks={blocks} gap={12} color="#E1ECF1" highlightColor="#FFFFFF" />);

  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 358, height: 72 } } });

  expect(screen.UNSAFE_getByType('BVLinearGradient')).toHaveStyle({
    position: 'absolute',
    top: 0,
    bottom: 0,
  });
});

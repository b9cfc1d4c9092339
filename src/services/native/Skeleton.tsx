import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';
import type { SkeletonProps } from '../platformServices';

const SHIMMER_DURATION_MS = 1200;

export function Skeleton({ blocks, gap, color, highlightColor }: SkeletonProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <SkeletonPlaceholder
      backgroundColor={color}
      highlightColor={highlightColor}
      speed={isMotionReduced ? 0 : SHIMMER_DURATION_MS}
    >
      <SkeletonPlaceholder.Item gap={gap}>
        {blocks.map((block, index) => (
          <SkeletonPlaceholder.Item key={index} {...block} />
        ))}
      </SkeletonPlaceholder.Item>
    </SkeletonPlaceholder>
  );
}

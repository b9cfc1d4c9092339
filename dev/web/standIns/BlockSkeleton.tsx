import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SkeletonProps } from '../../../src/services/platformServices';

export function BlockSkeleton({ blocks, gap, color }: SkeletonProps): ReactElement {
  return (
    <View style={{ gap }}>
      {blocks.map((block, index) => (
        <View key={index} style={[block, { backgroundColor: color }]} />
      ))}
    </View>
  );
}

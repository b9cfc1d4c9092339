import type { ReactElement } from 'react';
import type { BlurOverlayProps } from '../../../src/services/platformServices';

export function CssBlurOverlay({ color }: BlurOverlayProps): ReactElement {
  return (
    <div
      data-testid="blur-overlay"
      style={{
        position: 'absolute',
        inset: 0,
        backdropFilter: 'blur(24px)',
        background: `color-mix(in srgb, ${color} 70%, transparent)`,
      }}
    />
  );
}

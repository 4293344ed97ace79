import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

import type { Size } from '@/core/geometry/types';

interface MeasuredViewProps extends Omit<ViewProps, 'children' | 'onLayout'> {
  children(size: Size): ReactNode;
}

/** Renders `children` with its own size. An empty layout, as of a covered screen, is ignored. */
export function MeasuredView({ children, ...viewProps }: MeasuredViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    const isUnchanged = width === size?.width && height === size.height;
    if (width > 0 && height > 0 && !isUnchanged) setSize({ width, height });
  }

  return (
    <View {...viewProps} onLayout={handleLayout}>
      {size !== null && children(size)}
    </View>
  );
}

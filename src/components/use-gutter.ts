import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, spacing } from '@/theme/metrics';

/** Overrides the gutter inside a container that is already centred, such as a sheet. */
export const GutterContext = createContext<number | null>(null);

/** Returns the horizontal padding that keeps content in a centred column. */
export function useGutter(): number {
  const { width } = useWindowDimensions();
  return use(GutterContext) ?? Math.max(spacing.lg, (width - MAX_CONTENT_WIDTH) / 2);
}

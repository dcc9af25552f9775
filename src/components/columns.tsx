import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { HStack } from './flex';

interface ColumnsProps {
  /** Columns wrap below this width, which grows with the system's text size. */
  minWidth?: number;
  children: ReactNode;
}

/** Lays out fields, buttons or cards side by side, at equal widths. */
export function Columns({ minWidth = 120, children }: ColumnsProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const columnStyle = { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * fontScale };
  return (
    <HStack wraps align="stretch">
      {Children.map(children, (child) => child && <View style={columnStyle}>{child}</View>)}
    </HStack>
  );
}

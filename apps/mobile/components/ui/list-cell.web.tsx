import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

/** FlashList places a cell by `left`, which a browser does not mirror. */
export function ListCell({
  style: { left, ...style },
  ...props
}: ViewProps & { style: ViewStyle }): ReactNode {
  return <View {...props} style={[style, { insetInlineStart: left }]} />;
}

import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** The browser's own transitions do what Reanimated's do on a phone, and cost no download. */
export function Eased(props: ViewProps): ReactNode {
  return <View {...props} className="transition-all duration-300 motion-reduce:transition-none" />;
}

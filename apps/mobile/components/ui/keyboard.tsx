import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Clears a pinned footer and the error line under the focused field. */
const roomUnderField = 120;

/** Shrinks to the space above the keyboard, which also covers the home bar's margin. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Rises with the keyboard. */
export function RideKeyboard({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return <KeyboardStickyView offset={{ opened: bottom }}>{children}</KeyboardStickyView>;
}

/** Keeps the focused field in sight. */
export function FieldScrollView(props: ScrollViewProps): ReactNode {
  return <KeyboardAwareScrollView bottomOffset={roomUnderField} {...props} />;
}

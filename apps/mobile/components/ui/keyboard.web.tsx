// A browser makes room for its own keyboard, and the native library would add Reanimated to the page.
export {
  Fragment as AboveKeyboard,
  Fragment as KeyboardProvider,
  Fragment as RideKeyboard,
} from 'react';
export { ScrollView as FieldScrollView } from 'react-native';

import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const useMotionSetting = create(() => ({ reduced: false }));

function remember(reduced: boolean): void {
  useMotionSetting.setState({ reduced });
}

void AccessibilityInfo.isReduceMotionEnabled().then(remember);
AccessibilityInfo.addEventListener('reduceMotionChanged', remember);

export function useReducedMotion(): boolean {
  return useMotionSetting((setting) => setting.reduced);
}

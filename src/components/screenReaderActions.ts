import type { AccessibilityProps } from 'react-native';

/** A screen reader's alternative to a gesture. */
export interface ScreenReaderAction {
  name: string;
  label: string;
  run: () => void;
}

/** Returns the props with which a view offers `actions`. */
export function getScreenReaderActionProps(
  actions: ScreenReaderAction[],
): Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.run(),
  };
}

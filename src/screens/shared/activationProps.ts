import type { AccessibilityProps } from 'react-native';

/**
 * Returns the props that call `onActivate` on a screen reader's double tap, for a control that is
 * otherwise held. VoiceOver calls `onAccessibilityTap`, and TalkBack performs the `activate` action.
 */
export function createActivationProps(label: string, onActivate: () => void): AccessibilityProps {
  return {
    accessibilityActions: [{ name: 'activate', label }],
    onAccessibilityAction: () => onActivate(),
    onAccessibilityTap: () => onActivate(),
  };
}

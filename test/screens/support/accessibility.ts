import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { MIN_TOUCH_TARGET } from '@/constants/layout';

const HANDLER_NAMES = ['onClick', 'onPress', 'onChangeText', 'onChange', 'onAccessibilityAction'];

function isControl(element: ReactTestInstance): boolean {
  return (
    typeof element.type === 'string' &&
    HANDLER_NAMES.some((name) => typeof element.props[name] === 'function') &&
    !isHiddenFromAccessibility(element)
  );
}

function isAtLeastTargetSize(...lengths: unknown[]): boolean {
  return lengths.some((length) => typeof length === 'number' && length >= MIN_TOUCH_TARGET);
}

function getViolations({ type, props }: ReactTestInstance): string[] {
  const label = props.accessibilityLabel ?? props['aria-label'];
  // A text input has an implicit role.
  const role = props.accessibilityRole ?? props.role ?? (`${type}` === 'TextInput' && 'textbox');
  const style = StyleSheet.flatten(props.style) ?? {};
  const requirements = {
    role: Boolean(role),
    label: Boolean(label),
    'checked state':
      !['radio', 'checkbox', 'switch'].includes(role) ||
      (props.accessibilityState?.checked ?? props['aria-checked']) !== undefined,
    value:
      role !== 'adjustable' ||
      (props['aria-valuenow'] ?? props['aria-valuetext'] ?? props.accessibilityValue) !== undefined,
    '44 dp width': isAtLeastTargetSize(style.width, style.minWidth),
    '44 dp height': isAtLeastTargetSize(style.height, style.minHeight),
  };
  return Object.entries(requirements)
    .filter(([, isMet]) => !isMet)
    .map(([requirement]) => `${type} "${label}" has no ${requirement}`);
}

/** Jest computes no layout, so a target's size must be guaranteed by the control's own style. */
export function expectAccessibleControls(): void {
  const controls = screen.UNSAFE_root.findAll(isControl);
  expect(controls.length).toBeGreaterThan(0);
  expect(controls.flatMap(getViolations)).toEqual([]);
}

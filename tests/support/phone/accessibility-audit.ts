import { isHiddenFromAccessibility, type within } from '@testing-library/react-native';

type Element = Parameters<typeof within>[0];

const BULGARIAN_TEXT_PATTERN = /[а-я]/i;

/** Describes each control on screen that lacks a role or a Bulgarian label. */
export function findInaccessibleControls(root: Element): string[] {
  const controls: Element[] = root.findAll(
    ({ type, props }: Element) =>
      type === 'TextInput' || (typeof type === 'string' && Boolean(props.onClick ?? props.onPress)),
  );
  return controls.flatMap((control) => {
    const { props } = control;
    const role = control.type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole);
    const label = props['aria-label'] ?? props.accessibilityLabel ?? '';
    const isAccessible = (role && BULGARIAN_TEXT_PATTERN.test(label)) || isHiddenFromAccessibility(control);
    return isAccessible ? [] : [`${control.type} with role ${role} and label "${label}"`];
  });
}

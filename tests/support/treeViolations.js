// Each function takes a host node of `screen.toJSON()`.
const TEXT_TYPES = ['Text', 'TextInput'];
const TYPES_WITH_NATIVE_ROLE = ['TextInput', 'RCTSwitch', 'AndroidSwitch'];

const isString = (child) => typeof child === 'string';
const listChildNodes = ({ children }) => (children ?? []).filter((child) => !isString(child));

function isHidden({ props }) {
  return Boolean(
    props['aria-hidden'] ||
    props.accessibilityElementsHidden ||
    props.importantForAccessibility === 'no-hide-descendants',
  );
}

// A Pressable passes onClick to its host view.
function isControl({ type, props }) {
  return TYPES_WITH_NATIVE_ROLE.includes(type) || Boolean(props.onClick ?? props.onPress);
}

function getRole({ type, props }) {
  return TYPES_WITH_NATIVE_ROLE.includes(type) ? type : (props.role ?? props.accessibilityRole);
}

function getAccessibleName(node) {
  if (isString(node)) return node;
  if (isHidden(node)) return '';
  const label = node.props['aria-label'] ?? node.props.accessibilityLabel;
  return (label ?? (node.children ?? []).map(getAccessibleName).join(' ')).trim();
}

/** Returns a message for each control that a screen reader would announce with no name or role. */
export function findControlViolations(node) {
  if (isHidden(node)) return [];
  const violations = listChildNodes(node).flatMap(findControlViolations);
  if (!isControl(node)) return violations;

  const name = getAccessibleName(node);
  const role = getRole(node);
  if (!name) violations.push(`control with role "${role}" has no accessible name`);
  if (!role) violations.push(`control "${name}" has no role`);
  return violations;
}

/** Returns a message for each string outside Text, which a browser renders and a phone does not. */
export function findTextViolations(node) {
  const strings = TEXT_TYPES.includes(node.type) ? [] : (node.children ?? []).filter(isString);
  return [
    ...strings.map((text) => `string "${text}" is a child of ${node.type}, not of Text`),
    ...listChildNodes(node).flatMap(findTextViolations),
  ];
}

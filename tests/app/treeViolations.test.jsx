import { render } from '@testing-library/react-native';
import { Pressable, TextInput, View } from 'react-native';
import { Icon, Text } from '../../components/ui';
import { findControlViolations, findTextViolations } from '../support/treeViolations';

/** Unmounts at once, so that the check after each test does not report `element`. */
function renderTree(element) {
  const { toJSON, unmount } = render(<View>{element}</View>);
  const tree = toJSON();
  unmount();
  return tree;
}

test('a button that holds only an icon has no accessible name', () => {
  const tree = renderTree(
    <Pressable role="button">
      <Icon name="close" />
    </Pressable>,
  );

  expect(findControlViolations(tree)).toEqual([
    'control with role "button" has no accessible name',
  ]);
});

test('a placeholder is not an accessible name', () => {
  const tree = renderTree(<TextInput placeholder="Town" />);

  expect(findControlViolations(tree)).toEqual([
    'control with role "TextInput" has no accessible name',
  ]);
});

test('a Pressable without a role is a violation', () => {
  const tree = renderTree(
    <Pressable>
      <Text>Send</Text>
    </Pressable>,
  );

  expect(findControlViolations(tree)).toEqual(['control "Send" has no role']);
});

test('a button is named by its text', () => {
  const tree = renderTree(
    <Pressable role="button">
      <Text>Send</Text>
    </Pressable>,
  );

  expect(findControlViolations(tree)).toEqual([]);
});

test('a number outside Text is a violation', () => {
  expect(findTextViolations(renderTree(0))).toEqual(['string "0" is a child of View, not of Text']);
});

// The "pure" entry registers no cleanup hook, which would unmount the tree before this one runs.
import { screen } from '@testing-library/react-native/pure';
import { findControlViolations, findTextViolations } from './treeViolations';

afterEach(() => {
  if (screen.isDetached) return;
  const rootNodes = [screen.toJSON() ?? []].flat();
  expect(rootNodes.flatMap(findControlViolations)).toEqual([]);
  expect(rootNodes.flatMap(findTextViolations)).toEqual([]);
});

import { waitFor } from '@testing-library/react-native';
import { queryClient } from '../../services/queryCache';

export function waitForIdleQueries() {
  return waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

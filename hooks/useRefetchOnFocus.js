import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** Fetches `query` again each time the user comes back to this screen. */
export function useRefetchOnFocus({ refetch }) {
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );
}

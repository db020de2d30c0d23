import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/**
 * Returns a function that gives the same UUID for equal `fields` while the component is mounted.
 * Sent as a record's id, it keeps a retry after a lost response from creating a duplicate.
 */
export function useIdempotencyKey() {
  const keysByJsonRef = useRef(new Map());

  return function getIdempotencyKey(fields) {
    const keysByJson = keysByJsonRef.current;
    const json = JSON.stringify(fields);
    if (!keysByJson.has(json)) keysByJson.set(json, randomUUID());
    return keysByJson.get(json);
  };
}

export function buildEmptyRequest() {
  return {};
}

export function buildPageRequest() {
  return {
    query: {
      limit: 30,
      cursor: Buffer.from('2999-01-01T00:00:00Z ffffffff-ffff-ffff-ffff-ffffffffffff').toString(
        'base64url',
      ),
    },
  };
}

/** Returns a builder whose path parameter is the id of the record that `createRecord` makes. */
export function createIdRequestBuilder(createRecord) {
  return async (context, user) => ({ params: { id: (await createRecord(context, user)).id } });
}

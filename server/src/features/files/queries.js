/** Stores a file and returns its id. Anyone can fetch a public file from `getPublicFileUrl`. */
export async function insertFile({ database, clock }, { contentType, content, isPublic = false }) {
  const [{ id }] = await database('files').insert(
    { contentType, content, isPublic, createdAt: clock.now() },
    'id',
  );
  return id;
}

export function findFile({ database }, id) {
  return database('files').where({ id }).first();
}

export function findPublicFile({ database }, id) {
  return database('files').where({ id, isPublic: true }).first();
}

export function deleteFile({ database }, id) {
  return database('files').where({ id }).delete();
}

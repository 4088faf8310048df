/** Follows a list's cursors to its end. `afterPage` runs between the requests. */
export async function fetchAllIds(member, path, { afterPage, ...query } = {}) {
  const ids = [];
  let cursor;
  do {
    const { body } = await member.client
      .get(path)
      .query({ ...query, cursor })
      .expect(200);
    ids.push(...body.items.map((item) => item.id));
    cursor = body.nextCursor;
    await afterPage?.();
  } while (cursor);
  return ids;
}

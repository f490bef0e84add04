import { z } from 'zod';

// A cursor holds the last item's place in the order, so it outlives a change to that item.

const place = z.tuple([z.int32(), z.number(), z.string().regex(/^\P{Cc}*$/u), z.guid()]);

export const cursorAfter = ({ rank = 0, distance = 0, sortName, id }) =>
  Buffer.from(JSON.stringify([rank, distance, sortName, id])).toString('base64url');

export const cursorField = z.string().transform((cursor, context) => {
  try {
    const [lastRank, lastDistance, lastName, lastId] = place.parse(
      JSON.parse(Buffer.from(cursor, 'base64url')),
    );
    return { lastRank, lastDistance, lastName, lastId };
  } catch {
    context.addIssue('must be the nextCursor of an earlier page');
    return z.NEVER;
  }
});

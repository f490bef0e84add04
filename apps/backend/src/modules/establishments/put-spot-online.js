/** Counts as a new version of the layout, so that an editor left open cannot undo it unseen. */
export async function putSpotOnline({ db }, { establishmentId, spotId }) {
  await db
    .updateTable('establishments')
    .set((eb) => ({ layoutVersion: eb('layoutVersion', '+', 1) }))
    .where('id', '=', establishmentId)
    .execute();
  await db.updateTable('spots').set({ soldOnline: true }).where('id', '=', spotId).execute();
}

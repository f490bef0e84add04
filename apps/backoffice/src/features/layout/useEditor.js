import {
  LIMITS,
  editDraft,
  idsOf,
  isSameLayout,
  isSavedAs,
  layoutToSave,
  rebaseDraft,
  redoDraft,
  spotsSharingLabel,
  startDraft,
  undoDraft,
} from '@battigia/rules';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../ui';
import { useSaveLayout } from './useLayout';

/** The draft of the `saved` layout, what is selected on it, and all that can be done to it. */
export function useEditor(saved) {
  const { t } = useTranslation();
  const toast = useToast();
  const [draft, setDraft] = useState(() => startDraft(saved));
  const [selectedIds, setSelectedIds] = useState(new Set());
  const saving = useMutation({
    mutationFn: useSaveLayout(),
    onSuccess(layout) {
      setDraft(startDraft(layout));
      setSelectedIds(new Set());
      toast.done(t('layout.saved'));
    },
  });

  const { base, spots } = draft;
  const isDirty = useMemo(() => !isSameLayout(base.spots, spots), [base, spots]);
  const duplicates = useMemo(() => spotsSharingLabel(spots), [spots]);
  const selected = spots.filter(({ id }) => selectedIds.has(id));

  // A colleague's save shows at once, but never in place of unsaved work.
  const isOutdated = saved.version > base.version && !saving.isPending;
  if (isOutdated && (!isDirty || isSavedAs(draft, saved))) setDraft(startDraft(saved));

  function goTo(next) {
    if (saving.isPending) return;
    if (saving.isError) saving.reset();
    setDraft(next);
  }

  function edit(change, { gesture, refusal = 'no_room' } = {}) {
    const next = editDraft(draft, change, gesture);
    if (next) goTo(next);
    else toast.failed({ code: refusal }, LIMITS);
    return next?.spots;
  }

  return {
    spots,
    savedSpots: base.spots,
    subscribedIds: new Set(saved.subscribedSpotIds),
    duplicates,
    selected,
    selectedIds,
    isDirty,
    isOutdated,
    isSaving: saving.isPending,
    problem: isDirty ? saving.error : null,
    canUndo: draft.past.length > 0,
    canRedo: draft.future.length > 0,
    edit,
    grow: (change) => edit(change, { refusal: 'beach_full' }),
    select: (chosen) => setSelectedIds(idsOf(chosen)),
    undo: () => goTo(undoDraft(draft)),
    redo: () => goTo(redoDraft(draft)),
    discard: () => edit(() => base.spots),
    rebase: () => goTo(rebaseDraft(draft, saved)),
    save: () => saving.mutate(layoutToSave(draft)),
  };
}

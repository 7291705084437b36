import type { Catalogue } from '@health-trends/core/foods';
import { itemFormsOf, withNewEstimate, type ItemForm } from '@health-trends/core/meals';
import { useMemo, useRef, useState } from 'react';
import { changeItems, type ItemsStore } from '../items/itemsStore';
import type { ReviewStart } from './reviewStart';

/** Keeps the foods in step with the note and with the choice of estimate. Neither costs an analysis. */
export function useEstimate(
  { edit, units, estimateWith }: ReviewStart,
  store: ItemsStore,
  catalogue: Catalogue | null,
) {
  const [choices, setChoices] = useState({ note: edit.details.note, isPlain: edit.isPlain, catalogue });
  const [followed, setFollowed] = useState({ estimated: edit.estimated, named: edit.named });
  const estimate = useMemo(() => estimateWith?.(choices), [estimateWith, choices]);
  /** The foods as the user last left them. A half-typed note must not wear their changes down. */
  const last = useRef<{ from: ItemForm[]; estimated: ItemForm[]; result: ItemForm[] }>(null);

  function choose(change: { note?: string; isPlain?: boolean }) {
    const chosen = { ...choices, ...change, catalogue };
    const next = estimateWith?.(chosen);
    if (!next) return;
    const estimated = itemFormsOf(next.items, units);
    const weighedKeys = estimated.filter((_, index) => next.items[index]?.isWeighed).map(({ key }) => key);
    const { items } = store.getState();
    const base =
      last.current?.result === items ? last.current : { from: items, estimated: followed.estimated };
    const result = withNewEstimate(base.from, base.estimated, estimated, weighedKeys);
    last.current = { ...base, result };
    setChoices(chosen);
    setFollowed({ estimated, named: next.named });
    changeItems(store, () => result);
  }

  // The tables have opened since the note was typed.
  const isNoteWaiting = !!estimate && !choices.catalogue && choices.note.trim() !== '';
  return { ...followed, estimate, isPlain: choices.isPlain, isNoteWaiting, choose };
}

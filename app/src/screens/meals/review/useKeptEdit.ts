import type { MealEdit } from '@health-trends/core/meals';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import { forgetEdit, keepEdit } from '@/stores/mealEdits.store';

/** A pause in typing. Writing on each key would make keys slower in a long meal. */
const PAUSE_MS = 300;

interface KeptEdit {
  id: string;
  /** Null while nothing has changed. */
  current(): MealEdit | null;
  /** Calls back on each change, and returns what stops that. */
  subscribe(onChange: () => void): () => void;
}

/** Stores the form while it has unsaved changes. Returns what ends that, once they are saved or discarded. */
export function useKeptEdit({ id, current, subscribe }: KeptEdit): () => void {
  const isOver = useRef(false);
  const write = useEffectEvent(() => {
    if (isOver.current) return;
    const edit = current();
    if (edit) keepEdit(edit);
    else forgetEdit(id);
  });

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function flush() {
      if (timer === undefined) return;
      clearTimeout(timer);
      timer = undefined;
      write();
    }
    const unsubscribe = subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(flush, PAUSE_MS);
    });
    const appState = AppState.addEventListener('change', flush);
    return () => {
      unsubscribe();
      appState.remove();
      flush();
    };
  }, [subscribe]);

  return () => {
    isOver.current = true;
    forgetEdit(id);
  };
}

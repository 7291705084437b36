import { useEffect } from 'react';
import { canReachBackend } from '@/services/connection.service';
import { createStore } from './createStore';
import { context } from './runtime';

const RECHECK_MS = 5000;

/** Hopeful until a check or a call says otherwise, so that no button flickers at launch. */
export const useConnection = createStore({ isReachable: true });

let latestNews = 0;

function setReachable(isReachable: boolean): void {
  latestNews += 1;
  useConnection.setState({ isReachable });
}

export async function checkConnection(): Promise<void> {
  context().api.onOutcome(setReachable);
  const news = (latestNews += 1);
  const isReachable = await canReachBackend(context());
  // A slow check must not overrule what was learnt after it began.
  if (news === latestNews) setReachable(isReachable);
}

/** For a screen that needs the backend: checks when it opens, and keeps trying while there is no way through. */
export function useIsReachable(isOpen = true): boolean {
  const isReachable = useConnection((state) => state.isReachable);

  useEffect(() => {
    if (isOpen) void checkConnection();
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen || isReachable) return;
    let isWanted = true;
    let timer = setTimeout(recheck, RECHECK_MS);
    async function recheck() {
      await checkConnection();
      if (isWanted) timer = setTimeout(recheck, RECHECK_MS);
    }
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [isOpen, isReachable]);

  return isReachable;
}

import { createContext, use, useDeferredValue, type ReactNode } from 'react';

/** True within a screen that is drawn ahead of its first visit. */
export const AwaitsVisit = createContext(false);

/** False until the screen's first frame has been seen. A tap can interrupt the rendering that follows. */
export const useIsLater = (): boolean => useDeferredValue(!use(AwaitsVisit), false);

/** For what is out of sight at first. */
export const Later = ({ children }: { children: ReactNode }) => useIsLater() && children;

import { useDeferredValue, type ReactNode } from 'react';

/** For what is out of sight at first. It follows the first frame, and a tap can interrupt its rendering. */
export const Later = ({ children }: { children: ReactNode }) => useDeferredValue(true, false) && children;

import './preview.css';
import './controls.css';
import type { ReactNode } from 'react';
import { Panel } from './Panel';
import { useStart } from './start';

/** Puts the app in a phone's frame with the panel beside it. In a narrow window the app fills it. */
export function Preview({ children }: { children: ReactNode }) {
  const { phase } = useStart();
  if (phase === 'otherTab') {
    return (
      <main className="pv pv-message" role="alert">
        <h1>The preview is open in another tab</h1>
        <p className="pv-hint">
          Its database serves one tab at a time. Close the other tab, and this one starts.
        </p>
      </main>
    );
  }
  return (
    <div className="pv">
      <main className="pv-phone">{phase === 'running' && children}</main>
      {phase === 'running' && <Panel />}
    </div>
  );
}

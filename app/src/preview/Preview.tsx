import './preview.css';
import './controls.css';
import type { ReactNode } from 'react';
import { Later } from '@/components/Later';
import { useLaunch } from '@/stores/lifecycle.store';
import { Panel } from './Panel';
import { useStart } from './start';

/** Puts the app in a phone's frame with the panel beside it. In a narrow window the app fills it. */
export function Preview({ children }: { children: ReactNode }) {
  const { isRunning, obstacle } = useStart();
  const hasLaunched = useLaunch(({ phase }) => phase !== 'opening');
  if (obstacle) {
    return (
      <main className="pv pv-message">
        <h1>{obstacle.title}</h1>
        <p role="alert" className="pv-hint">
          {obstacle.advice}
        </p>
      </main>
    );
  }
  return (
    <div className="pv">
      <main className="pv-phone">{isRunning && children}</main>
      {isRunning && hasLaunched && (
        <Later>
          <Panel />
        </Later>
      )}
    </div>
  );
}

import { devices } from '@/preview/devices';
import { Preview } from '@/preview/Preview';
import { startPreview } from '@/preview/start';
import { App } from './App';

startPreview();

export const Root = () => (
  <Preview>
    <App devices={devices} />
  </Preview>
);

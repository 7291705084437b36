import { createLocalDevices } from '@/device/localDevices';
import { App } from './App';

const devices = createLocalDevices(
  (path, request) => fetch(`http://127.0.0.1:8787${path}`, request),
  async () => {},
);

export const Root = () => <App devices={devices} />;

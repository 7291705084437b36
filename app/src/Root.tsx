import { iphoneDevices } from '@/device/iphoneDevices';
import { App } from './App';

export const Root = () => <App devices={iphoneDevices} />;

import { iphoneDevices } from '@/device/iphoneDevices';
import { launch } from '@/stores/lifecycle.store';
import { App } from './App';

void launch(iphoneDevices);

export const Root = () => <App devices={iphoneDevices} />;

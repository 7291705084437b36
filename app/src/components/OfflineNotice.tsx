import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Notice } from './Notice';

/** `message` says what the user can do meanwhile. */
export const OfflineNotice = ({ message }: { message: string }) => (
  <Notice title="Needs a connection" message={message} tone="warning" icon={WifiOff} />
);

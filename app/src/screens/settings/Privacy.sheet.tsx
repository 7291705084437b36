import { SERVER_CEILINGS } from '@health-trends/core/plan';
import { UPLOADS } from '@/format/consent';
import { Statement } from './components/Statement';

const SECTIONS = {
  'In short': [
    'There is no account, no advertising and no tracking. Your scores are worked out on your iPhone. Nothing from Health is sold, or used for marketing.',
  ],
  'What leaves your phone': [
    'The app asks before the first upload of each kind, and you can switch each off in Settings.',
    ...Object.values(UPLOADS).map(({ name, sent }) => `${name}: ${sent}`),
  ],
  'What the server keeps': [
    `Uploads go to this app’s server, where AI models work out the answer. It keeps no photo, figure or report. To limit abuse, it counts requests by a random install ID and by internet address for ${SERVER_CEILINGS.windowHours} hours.`,
  ],
  'What a phone backup holds': [
    'An iCloud or computer backup of your iPhone holds your meals, their photos and what the app has learned from them, own foods, tags, notes, reports, settings and the time zones you have been in. Reports and their charts quote figures from Health.',
    'It does not hold the app’s copy of your Health days, which is read again on a new phone.',
  ],
  'Your choices': [
    'In Settings you can save all that you have made as one file, or delete it. A saved file has no password, and goes only where you send it.',
    'The Health app controls what this app may read and write there.',
  ],
};

export const PrivacySheet = () => <Statement title="Privacy" sections={SECTIONS} />;

import { NO_USAGE, type Usage } from '@health-trends/core/plan';
import { describeReason } from './wording';

const TODAY = '2026-05-12';

test.each<['photo' | 'report', Partial<Usage>, string]>([
  ['photo', { photos: { [TODAY]: 3 } }, 'Resets at midnight. With Pro you have 27 more today.'],
  ['report', { lastReportOn: '2026-05-10' }, 'With Pro you can have one now.'],
  ['report', { lastReportOn: TODAY }, 'With Pro: next report tomorrow.'],
])('the Paywall promises only what Pro would give: %s, %j', (reason, usage, promise) => {
  const { detail } = describeReason(reason, { tier: 'free', usage: { ...NO_USAGE, ...usage }, today: TODAY });
  expect(detail).toContain(promise);
});

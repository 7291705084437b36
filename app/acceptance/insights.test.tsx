import { sampleHistory } from '@health-trends/core/localHealth';
import { fireEvent, screen } from '@testing-library/react-native';
import { createPhone, tap } from '../testing/phone';

async function openTrends(isPro: boolean) {
  const phone = createPhone();
  const { clock, health, billing } = phone.devices;
  health.set({ samples: sampleHistory('watch', '2026-05-12', clock.now(), clock.calendar(), { days: 100 }) });
  if (isPro) await billing.purchase('pro.monthly');
  await phone.launch();
  await tap('Trends');
}

test('a free user sees no Pro figure, and a lock opens the Paywall', async () => {
  await openTrends(false);
  await tap(/^HRV/);
  expect(screen.queryByText(/^Usual \d|Has it changed/, { includeHiddenElements: true })).toBeNull();
  await tap(/Recovery patterns/);
  expect(screen.getByText('Advanced trends need Pro')).toBeOnTheScreen();
}, 60_000);

test('Pro sees the change and the patterns, and VoiceOver moves the planner', async () => {
  await openTrends(true);
  await tap(/Load planner/);
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /^5 minutes, ratio/ });
  await tap('Back');
  await tap(/^HRV/);
  expect(screen.getByText('Has it changed?')).toBeOnTheScreen();
  await tap(/Recovery patterns/);
  expect(screen.getByText(/Always from your last 90 days/)).toBeOnTheScreen();
}, 60_000);

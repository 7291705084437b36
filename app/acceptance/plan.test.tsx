import { sampleHistory } from '@health-trends/core/localHealth';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { tick } from '@/stores/clock.store';
import { useSettings } from '@/stores/settings.store';
import { createPhone, expectText, settle, tap } from '../testing/phone';
import { databaseFile } from '../testing/sqlite';

type Phone = ReturnType<typeof createPhone>;

async function open(screenName: string, { isPro = false } = {}) {
  const phone = createPhone();
  if (isPro) await phone.devices.billing.purchase('pro.monthly');
  await phone.launch();
  await tap(screenName);
  return phone;
}

/** The minute's tick, with no launch or foreground. */
async function stayOpenUntil(phone: Phone, wallClock: string) {
  phone.setNow(wallClock);
  await act(async () => tick());
  await settle();
}

async function meetWindowLock() {
  const phone = await open('Trends');
  await tap('90 days, needs Pro', 'radio');
  return phone;
}

const paywall = () => screen.queryByRole('heading', { name: 'Get Pro' });
const chosenWindow = () => screen.getByRole('radio', { name: /days/, checked: true });

test('check 4: a free user’s tap on the 90-day window opens the Paywall', async () => {
  await meetWindowLock();
  expect(paywall()).toBeOnTheScreen();
  expectText('The 90-day window needs Pro');
  expectText('£4.99 a month. Purchases are simulated. Nothing is charged.');
  expect(screen.getByLabelText('Photo analyses. Free: 3 a day. Pro: 30 a day.')).toBeOnTheScreen();

  await tap('Close');
  expect(chosenWindow()).toHaveAccessibleName('7 days');
});

describe('the Paywall', () => {
  test('stays through a cancelled and a failed purchase, then lands on the window that was asked for', async () => {
    const { billing } = (await meetWindowLock()).devices;
    billing.setPurchaseOutcome('cancelled');
    await tap('Subscribe');
    expect(screen.queryByText(/did not go through/)).toBeNull();
    billing.setPurchaseOutcome('failed');
    await tap('Subscribe');
    expectText(/did not go through/);

    billing.setPurchaseOutcome('success');
    await tap(/^Yearly/, 'radio');
    await tap('Subscribe');
    expect(paywall()).toBeNull();
    expect(chosenWindow()).toHaveAccessibleName('90 days');
    expect((await billing.getEntitlement()).productId).toBe('pro.yearly');
  });

  test('restores a purchase from another phone, and says when there is none', async () => {
    const { billing } = (await meetWindowLock()).devices;
    await tap('Restore purchases');
    expectText('No active subscription was found.');
    await billing.purchaseElsewhere('pro.monthly');
    await tap('Restore purchases');
    expect(chosenWindow()).toHaveAccessibleName('90 days');
  });

  test('offers a retry when the store is down, and forgets a lock that the user walked away from', async () => {
    const phone = await meetWindowLock();
    await tap('Close');
    phone.devices.billing.setReachable(false);
    await tap('Settings');
    await tap(/Free plan/);
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
    phone.devices.billing.setReachable(true);
    await tap('Try again');
    await tap('Subscribe');
    expectText(/Active until 12 Jun 2026/);
    await tap('Back');
    expect(chosenWindow()).toHaveAccessibleName('7 days');
  });
});

describe('while the app stays open', () => {
  test('a window chosen while Pro locks at expiry', async () => {
    const phone = await open('Trends', { isPro: true });
    await tap('90 days', 'radio');
    await stayOpenUntil(phone, '2026-06-12T07:00');
    expect(chosenWindow()).toHaveAccessibleName('90 days');
    await stayOpenUntil(phone, '2026-06-12T11:00');
    expect(chosenWindow()).toHaveAccessibleName('7 days');
  });

  test('what is left turns over at midnight, and a report from the future counts as today’s', async () => {
    const phone = await open('Settings');
    databaseFile().exec(`INSERT INTO plan_uses VALUES ('2026-05-12', 'photos', 3);
      INSERT INTO plan_values VALUES ('lastReportOn', '"2031-01-01"')`);
    await phone.foreground();
    await stayOpenUntil(phone, '2026-05-12T23:59');
    expectText('No photo analyses left today');
    await stayOpenUntil(phone, '2026-05-13T00:00');
    expectText('3 of 3 photo analyses left today');
    expectText('Next report on Tue 19 May');
  });

  test('Pro outlasts a store that is down for 72 hours, and returns with the store', async () => {
    const phone = await open('Settings', { isPro: true });
    phone.devices.billing.setReachable(false);
    await stayOpenUntil(phone, '2026-05-15T08:59');
    expectText(/Pro stays on until 15 May 2026, 09:00/);
    await stayOpenUntil(phone, '2026-05-15T09:01');
    expectText('Free plan');
    phone.devices.billing.setReachable(true);
    await stayOpenUntil(phone, '2026-05-15T09:02');
    expectText('30 of 30 photo analyses left today');
  });
});

describe('Settings', () => {
  test('checks each target beside its field, and asks before dropping what was typed', async () => {
    const phone = await open('Settings');
    await tap(/Daily targets/);
    fireEvent.changeText(screen.getByLabelText('Calories'), '2,400');
    fireEvent.changeText(screen.getByLabelText('Protein'), '900');
    await tap('Save');
    expectText('At most 300 g');
    await tap('Close');
    await phone.answer('Keep editing');

    fireEvent.changeText(screen.getByLabelText('Protein'), '130');
    await tap('Save');
    await tap('Imperial (oz)', 'radio');
    await phone.restart();
    expect(useSettings.getState()).toMatchObject({ kcalTarget: 2400, proteinTarget: 130, units: 'imperial' });
  });

  test('leads from the auto-scan lock through purchase and consent to on, and withdrawing turns it off', async () => {
    const phone = await open('Settings');
    await tap('Auto-scan new photos', 'switch');
    expectText('Auto-scan needs Pro');
    await tap('Subscribe');
    expect(phone.question()).toMatch(/not food are sent too/);
    await phone.answer('Allow');
    expect(screen.getByRole('switch', { name: 'Auto-scan new photos' })).toBeChecked();

    await tap('Auto-scan photos', 'switch');
    expect(useSettings.getState()).toMatchObject({ autoScan: false, consents: { autoScan: false } });
  });

  test('points to the phone’s Settings when photo access is refused', async () => {
    const phone = await open('Settings', { isPro: true });
    phone.devices.library.setAccess('denied');
    await tap('Auto-scan new photos', 'switch');
    await phone.answer('Allow');
    expect(screen.getByRole('switch', { name: 'Auto-scan new photos' })).not.toBeChecked();
    await tap(/Allow photo access in Settings/);
    expect(phone.openSettings).toHaveBeenCalled();
  });

  test('re-checks Health, and names what does not arrive', async () => {
    const phone = createPhone();
    const { clock, health } = phone.devices;
    const samples = sampleHistory('watch', '2026-05-12', clock.now(), clock.calendar(), { days: 10 });
    health.set({ samples, deniedReads: ['hrv'] });
    await phone.launch();
    await tap('Settings');
    await tap(/Re-check Health permissions/);
    expect(await screen.findByText(/Nothing in the last 28 days for: HRV\./)).toBeOnTheScreen();
  });
});

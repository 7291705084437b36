import { sampleHistory } from '@health-trends/core/localHealth';
import { HEALTH_TYPES } from '@health-trends/core/model';
import { act, screen } from '@testing-library/react-native';
import { declineNewTypes, useHealthAccess } from '@/stores/access.store';
import { useHealth } from '@/stores/health.store';
import { createPhone, expectText, tap } from '../testing/phone';

jest.setTimeout(60_000);

async function openSettings(health) {
  const phone = createPhone();
  const { clock } = phone.devices;
  const samples = sampleHistory('watch', '2026-05-12', clock.now(), clock.calendar(), { days: 12 });
  phone.devices.health.set({ samples, ...health });
  await phone.launch();
  await tap('Settings');
  return phone;
}

test('a denied type is named, with the steps to its switch in the Health app', async () => {
  const phone = await openSettings({ deniedReads: ['hrv'] });
  await tap(/^Re-check Health permissions/);
  expectText(/^Nothing in the last 28 days for: HRV\./);
  await tap(/^Allow access in Settings/);
  expectText(/tap Apps, then Health Trends/);
  await tap('Open Health');
  expect([phone.openHealthApp.mock.calls.length, phone.openSettings.mock.calls.length]).toEqual([1, 0]);
});

test('a phone that has never asked, as after a restore, asks instead', async () => {
  const phone = await openSettings({ unasked: HEALTH_TYPES });
  expect(useHealthAccess.getState().newTypes).toEqual([]);
  await tap(/^Re-check Health permissions/);
  expectText('For Recovery and Sleep.');
  await tap('Continue');
  expect(useHealth.getState().days).toHaveLength(12);
  expect(phone.openHealthApp).not.toHaveBeenCalled();
});

test('a new type is offered until it is declined, and Settings still asks for it with its reason', async () => {
  const phone = await openSettings({ unasked: ['mindful'] });
  expect(useHealthAccess.getState().newTypes).toEqual(['mindful']);
  act(declineNewTypes);
  await phone.restart();
  expect(useHealthAccess.getState()).toEqual({ unasked: ['mindful'], newTypes: [] });

  await tap('Settings');
  await tap(/^Read mindful sessions/);
  expectText(/^Slow breathing raises HRV/);
  await tap('Continue');
  expect(await phone.devices.health.unaskedTypes()).toEqual([]);
  expect(screen.queryByText('Read mindful sessions')).toBeNull();
});

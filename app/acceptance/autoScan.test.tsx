import { MINUTE_MS } from '@health-trends/core/time';
import { act, screen } from '@testing-library/react-native';
import { eraseAll } from '@/stores/erase.store';
import { useScan } from '@/stores/scan.store';
import { useSettings } from '@/stores/settings.store';
import { acceptButtons, analysesLeft, mealPhotos, nameOf, openInbox, switchedOn } from '../testing/autoScan';
import { FAILURES, heldReply, withoutWaiting } from '../testing/failures';
import { tap } from '../testing/phone';
import { databaseFile } from '../testing/sqlite';

test('check 11: of two new food photos and one other, the Inbox lists two', async () => {
  const phone = await switchedOn();
  phone.takePhotos('meal-soup', 'dog', 'meal-pasta');
  await phone.foreground();

  expect(acceptButtons()).toHaveLength(2);
  expect(phone.sent()).toEqual(['meal-soup', 'dog', 'meal-pasta']);
  expect(analysesLeft(27)).toBeOnTheScreen();
  await tap('Back');
  expect(screen.getByText('2 photos waiting')).toBeOnTheScreen();
});

test('a burst of 25 photos is classified over three runs, oldest first and none twice', async () => {
  const phone = await switchedOn();
  const burst = mealPhotos(25);
  const takenAt = phone.devices.clock.now();
  [...burst].reverse().forEach((uri, age) => phone.devices.library.add({ uri, takenAt: takenAt + 25 - age }));

  await phone.returnAfter(0.1);
  expect(phone.sent()).toEqual(burst.slice(0, 10));
  expect(screen.getByText('15 photos waiting to be checked')).toBeOnTheScreen();
  await phone.returnAfter(6);
  await phone.restart();
  expect(phone.sent()).toEqual(burst.slice(0, 20));
  await phone.returnAfter(5.8);
  expect(phone.sent()).toHaveLength(20);
  await phone.returnAfter(0.3);
  expect(phone.sent()).toEqual(burst);
  await phone.returnAfter(24);
  expect(phone.sent()).toEqual(burst);
  await tap('Settings');
  expect(screen.getByText('25 photos waiting')).toBeOnTheScreen();
});

test('the day’s last five analyses are left for the user', async () => {
  const phone = await switchedOn();
  phone.takePhotos(...mealPhotos(28));
  for (const hours of [0, 6, 6]) await phone.returnAfter(hours);
  expect(phone.sent()).toHaveLength(25);
  expect(analysesLeft(5)).toBeOnTheScreen();
  expect(screen.getByText('3 photos waiting to be checked')).toBeOnTheScreen();
  await phone.returnAfter(6);
  expect(phone.sent()).toEqual(mealPhotos(28));
});

test('screenshots, deleted photos and photos from before the switch are never sent; late arrivals are', async () => {
  const phone = await switchedOn();
  const { library, clock } = phone.devices;
  const switchedOnAt = clock.now();
  library.add({ uri: 'meal-earlier', takenAt: switchedOnAt - MINUTE_MS });
  library.add({ uri: 'meal-screenshot', isScreenshot: true });
  const assetIds = phone.takePhotos(...mealPhotos(11));
  await phone.foreground();

  library.remove(assetIds[10]);
  library.add({ uri: 'meal-from-icloud', takenAt: switchedOnAt + 1 });
  await phone.returnAfter(6);
  expect(phone.sent()).toEqual([...mealPhotos(10), 'meal-from-icloud']);
});

test('accepting costs one analysis and opens the review; dismissing costs nothing and lasts', async () => {
  const phone = await switchedOn();
  phone.takePhotos(...mealPhotos(3));
  await phone.foreground();
  await tap('Dismiss photo from Today, 09:01');
  expect(analysesLeft(27)).toBeOnTheScreen();

  await tap('Accept photo from Today, 09:03');
  expect(phone.server.callsTo('/meal-analysis').map(nameOf)).toEqual(['meal-2']);
  await tap(/^Save/);
  expect(databaseFile().prepare('SELECT origin, minute FROM meals').all()).toEqual([
    { origin: 'autoscan', minute: 9 * 60 + 3 },
  ]);

  await phone.returnAfter(6);
  expect(acceptButtons()).toHaveLength(1);
  expect(analysesLeft(26)).toBeOnTheScreen();
});

describe.each(FAILURES)('%s', (_name, reply, words) => {
  test('a scan says so and costs nothing, and Retry finishes the same run', async () => {
    const phone = await switchedOn();
    phone.takePhotos(...mealPhotos(12));
    phone.server.replyOnce('/scan-classify', {}, reply);
    await withoutWaiting(phone.foreground);
    expect(screen.getByText(words)).toBeOnTheScreen();
    expect(analysesLeft(29)).toBeOnTheScreen();
    expect(screen.getByText('11 photos waiting to be checked')).toBeOnTheScreen();

    await phone.foreground();
    await tap('Retry');
    expect(screen.queryByText(words)).toBeNull();
    expect(analysesLeft(20)).toBeOnTheScreen();
    expect(screen.getByText('2 photos waiting to be checked')).toBeOnTheScreen();
  });

  test('an accepted photo’s analysis says so, costs nothing and keeps the photo', async () => {
    const phone = await switchedOn();
    phone.takePhotos('meal-soup');
    await phone.foreground();
    phone.server.replyOnce('/meal-analysis', reply);
    await withoutWaiting(() => tap(/^Accept photo/));
    expect(screen.getByText(reply.drop ? 'Needs a connection' : words)).toBeOnTheScreen();
    expect(analysesLeft(29)).toBeOnTheScreen();

    await phone.foreground();
    await tap('Try again');
    expect(phone.server.callsTo('/meal-analysis').map(nameOf)).toEqual(['meal-soup', 'meal-soup']);
    expect(screen.getByDisplayValue('Salmon with rice')).toBeOnTheScreen();
  });
});

test('a photo that the server turns down holds up no others, and is left out after three tries', async () => {
  const phone = await switchedOn();
  phone.server.replyAlways('/scan-classify', (call) =>
    nameOf(call) === 'broken' ? { refuse: { status: 400 } } : {},
  );
  phone.takePhotos('broken', 'meal-soup');
  await phone.foreground();
  expect(screen.getByText(/A photo could not be checked/)).toBeOnTheScreen();
  for (const hours of [6, 6, 6]) await phone.returnAfter(hours);
  expect(phone.sent()).toEqual(['broken', 'meal-soup', 'broken', 'broken']);
  expect(screen.getByText('Auto-scan is on')).toBeOnTheScreen();
});

test('offline, nothing is scanned or accepted, and the photos wait', async () => {
  const phone = await switchedOn();
  phone.takePhotos('meal-soup');
  await phone.foreground();
  await act(async () => phone.devices.network.setOnline(false));
  phone.takePhotos('meal-pasta');
  await phone.returnAfter(6);
  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  expect(acceptButtons()[0]).toBeDisabled();

  await act(async () => phone.devices.network.setOnline(true));
  await phone.foreground();
  expect(acceptButtons()).toHaveLength(2);
});

test('switching off stops a run, and photos from while it was off are never sent', async () => {
  const phone = await switchedOn();
  const { reply, release } = heldReply();
  phone.server.replyOnce('/scan-classify', reply);
  phone.takePhotos(...mealPhotos(3));
  await phone.foreground();
  await phone.foreground();
  expect(screen.getByText('Checking your new photos…')).toBeOnTheScreen();

  await tap('Back');
  await tap('Auto-scan new photos', 'switch');
  phone.takePhotos('meal-while-off');
  await phone.returnAfter(1);
  await tap('Auto-scan new photos', 'switch');
  await release();
  phone.takePhotos('meal-later');
  await phone.returnAfter(6);
  expect(phone.sent()).toEqual(['meal-0', 'meal-later']);
  expect(screen.getByText('2 photos waiting')).toBeOnTheScreen();
});

test('nothing is sent without consent, or without access to the library', async () => {
  const phone = await openInbox();
  await tap('Switch on');
  expect(phone.question()).toMatch(/not food/);
  await phone.answer('Not now');
  expect(screen.getByText('Auto-scan is off')).toBeOnTheScreen();

  phone.devices.library.setAccess('denied');
  await tap('Switch on');
  await phone.answer('Allow');
  phone.takePhotos('meal-soup');
  await phone.foreground();
  await tap('Allow access in Settings');
  expect(phone.openSettings).toHaveBeenCalledTimes(1);
  expect(phone.sent()).toEqual([]);
});

test('under limited access the Inbox says so, and scans the photos that the user adds', async () => {
  const phone = await switchedOn();
  phone.devices.library.setAccess('limited');
  phone.takePhotos('meal-soup');
  await phone.returnAfter(1);
  expect(phone.sent()).toEqual([]);

  await tap('Choose photos');
  await phone.returnAfter(1);
  expect(acceptButtons()).toHaveLength(1);
});

test('when Pro ends the Inbox stays and scanning stops; photos from the lapse are never sent', async () => {
  const phone = await switchedOn();
  phone.takePhotos('meal-soup');
  await phone.foreground();
  await phone.devices.billing.expire();
  phone.takePhotos('meal-while-free');
  await phone.returnAfter(7);
  phone.takePhotos('meal-just-before-renewal');
  phone.devices.clock.set(phone.devices.clock.now() + MINUTE_MS);
  expect(screen.getByText('Auto-scan needs Pro')).toBeOnTheScreen();
  expect(acceptButtons()).toHaveLength(1);

  await tap('Upgrade to Pro');
  await tap(/^Subscribe/);
  phone.takePhotos('meal-pasta');
  await phone.foreground();
  expect(phone.sent()).toEqual(['meal-soup', 'meal-pasta']);
});

test('a lapse and a renewal while the app is closed send only the photos from before the lapse', async () => {
  const phone = await switchedOn();
  phone.takePhotos('meal-while-pro');
  phone.setNow('2026-06-13T09:00');
  phone.takePhotos('meal-while-free');
  phone.setNow('2026-06-14T09:00');
  await phone.devices.billing.purchase('pro.monthly');
  await phone.restart();
  phone.takePhotos('meal-renewed');
  await phone.returnAfter(6);
  expect(phone.sent()).toEqual(['meal-while-pro', 'meal-renewed']);
});

test('a Pro user who stays away for a week loses no photo', async () => {
  const phone = await switchedOn();
  phone.takePhotos('meal-soup');
  phone.setNow('2026-05-19T09:00');
  await phone.restart();
  expect(phone.sent()).toEqual(['meal-soup']);
});

test('deleting all app data during a scan ends it, and its late answer brings nothing back', async () => {
  const phone = await switchedOn();
  const { reply, release } = heldReply();
  phone.server.replyOnce('/scan-classify', {}, reply);
  phone.takePhotos(...mealPhotos(3));
  await phone.foreground();
  await act(() => eraseAll(false));
  await release();

  expect(phone.sent()).toEqual(mealPhotos(2));
  expect(databaseFile().prepare('SELECT * FROM scan_candidates').all()).toEqual([]);
  expect(useScan.getState()).toMatchObject({ inbox: [], queuedCount: 0, failure: null, isScanning: false });
  expect(useSettings.getState()).toMatchObject({ autoScan: false, lastScanAt: null });
});

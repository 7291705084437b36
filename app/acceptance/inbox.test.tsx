import { act, fireEvent, screen } from '@testing-library/react-native';
import { pickPhoto } from '@/stores/capture.store';
import { acceptButtons, mealPhotos, switchedOn } from '../testing/autoScan';
import { settle, tap } from '../testing/phone';

test('a photo logged from the Library is never scanned, and one in the Inbox leaves it', async () => {
  const phone = await switchedOn();
  const [inInbox] = phone.takePhotos('meal-soup');
  await phone.foreground();
  const [unscanned] = phone.takePhotos('meal-pasta', 'meal-curry');
  for (const assetId of [inInbox, unscanned]) {
    phone.devices.photos.pickNext({ uri: 'picked', assetId });
    await act(pickPhoto);
  }
  await settle();
  expect(acceptButtons()).toHaveLength(0);

  await phone.returnAfter(6);
  expect(phone.sent()).toEqual(['meal-soup', 'meal-curry']);
  expect(acceptButtons()).toHaveLength(1);
});

test('a double tap on Dismiss removes one photo, and Undo brings back all that were just dismissed', async () => {
  const phone = await switchedOn();
  phone.takePhotos(...mealPhotos(3));
  await phone.foreground();
  async function touchFirstDismiss(timestamp: number) {
    const [button] = screen.getAllByRole('button', { name: /^Dismiss photo/ });
    fireEvent.press(button, { nativeEvent: { pageX: 300, pageY: 280, timestamp } });
    await settle();
  }
  await touchFirstDismiss(1000);
  await touchFirstDismiss(1200);
  expect(acceptButtons()).toHaveLength(2);
  await touchFirstDismiss(1600);
  expect(screen.getByText('2 photos dismissed')).toBeOnTheScreen();
  await tap('Undo');
  expect(acceptButtons()).toHaveLength(3);
});

test('the next run’s time reads as part of its sentence', async () => {
  const phone = await switchedOn();
  phone.takePhotos('dog');
  phone.setNow('2026-05-12T22:30');
  await phone.foreground();
  expect(screen.getByText(/open the app after 04:30 tomorrow\.$/)).toBeOnTheScreen();
});

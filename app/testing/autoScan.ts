import { HOUR_MS, MINUTE_MS } from '@health-trends/core/time';
import type { FakeCall } from '@health-trends/server/fake';
import { screen } from '@testing-library/react-native';
import { createPhone, tap } from './phone';

// The local resizer gives a photo's address as its bytes, so the server can tell photos apart.
export const nameOf = ({ photo }: FakeCall) => Buffer.from(photo ?? []).toString();
export const mealPhotos = (count: number) => Array.from({ length: count }, (_, index) => `meal-${index}`);

export async function openInbox() {
  const phone = createPhone({ settings: { consents: { mealPhoto: true, autoScan: false, report: false } } });
  const { billing, clock, library } = phone.devices;
  phone.server.replyAlways('/scan-classify', (call) => ({
    json: { verdict: nameOf(call).startsWith('meal') ? 'food' : 'not_food' },
  }));
  await billing.purchase('pro.monthly');
  await phone.launch();
  await tap('Settings');
  await tap(/^Inbox/);

  return {
    ...phone,
    sent: () => phone.server.callsTo('/scan-classify').map(nameOf),
    takePhotos: (...uris: string[]) =>
      uris.map((uri) => {
        clock.set(clock.now() + MINUTE_MS);
        return library.add({ uri });
      }),
    async returnAfter(hours: number) {
      clock.set(clock.now() + hours * HOUR_MS);
      await phone.foreground();
    },
  };
}

export async function switchedOn() {
  const phone = await openInbox();
  await tap('Switch on');
  await phone.answer('Allow');
  return phone;
}

export const acceptButtons = () => screen.queryAllByRole('button', { name: /^Accept photo/ });
export const analysesLeft = (count: number) => screen.getByText(`${count} of 30 photo analyses left today`);

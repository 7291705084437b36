import { permissionFor } from '@health-trends/core/plan';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createPhone } from '../../testing/phone';
import { databaseFile } from '../../testing/sqlite';
import { withAllowance, type MeteredCall } from './allowance.service';
import type { Context } from './context';
import { currentStanding, purchase, verifyEntitlement } from './plan.service';

const nothing = async () => undefined;
const spend = (context: Context, call: MeteredCall, request = nothing) =>
  withAllowance(context, call, request, nothing);

async function proWithUses() {
  const phone = createPhone({ settings: { consents: { mealPhoto: true, autoScan: true, report: true } } });
  const context = await phone.openContext();
  await purchase(context, 'pro.monthly');
  await spend(context, 'photo');
  await spend(context, { report: 90 });
  return { phone, context };
}

async function summary(context: Context) {
  const standing = await currentStanding(context);
  return {
    tier: standing.tier,
    photos: standing.usage.photos['2026-05-12'],
    report: permissionFor('report', standing).isAllowed,
  };
}

const INTACT = { tier: 'pro', photos: 1, report: false };

describe.each(['{', '"text"', '-1', '{"isPro":1}', '', Buffer.from([255, 0])])(
  'the corrupt value %p',
  (junk) => {
    test.each([
      [`plan_values SET json = ? WHERE name = 'entitlement'`, { tier: 'free' }],
      [`plan_values SET json = ? WHERE name = 'lastReportOn'`, {}],
      [`plan_uses SET count = ? WHERE counter = 'photos'`, { photos: undefined }],
      [`plan_uses SET date = ? WHERE counter = 'reports'`, {}],
    ])('in %s costs no other value, and is mended', async (update, lost) => {
      const { context } = await proWithUses();
      databaseFile().prepare(`UPDATE ${update}`).run(junk);
      expect(await summary(context)).toEqual({ ...INTACT, ...lost });

      await verifyEntitlement(context);
      await spend(context, 'photo');
      expect(await summary(context)).toEqual({ ...INTACT, photos: 'photos' in lost ? 1 : 2 });
    });
  },
);

test('a corrupt receipt is a failed check, so Pro holds', async () => {
  const { context } = await proWithUses();
  await AsyncStorage.setItem('billing', '{');
  expect(await verifyEntitlement(context)).toBe(false);
  expect(await summary(context)).toEqual(INTACT);
});

test('a slow check does not undo a purchase that was made meanwhile', async () => {
  const phone = createPhone();
  const context = await phone.openContext();
  const stale = await phone.devices.billing.getEntitlement();
  jest.spyOn(phone.devices.billing, 'getEntitlement').mockImplementationOnce(async () => {
    await purchase(context, 'pro.monthly');
    return stale;
  });
  await verifyEntitlement(context);
  expect((await currentStanding(context)).tier).toBe('pro');
});

describe('while a scan is in flight', () => {
  async function scanInFlight() {
    const { context } = await proWithUses();
    databaseFile().exec(`UPDATE plan_uses SET count = 24 WHERE counter = 'photos'`);
    const ends: { succeed?: () => void; fail?: () => void } = {};
    const request = () =>
      new Promise<undefined>((resolve, reject) => Object.assign(ends, { succeed: resolve, fail: reject }));
    void spend(context, 'autoScan', request).catch(nothing);
    for (let photo = 0; photo < 5; photo++) await spend(context, 'photo');
    return { context, ends };
  }

  test('the user has their five photos, and the scan keeps the last use', async () => {
    const { context, ends } = await scanInFlight();
    const request = jest.fn(nothing);
    const sixth = spend(context, 'photo', request);
    await new Promise((resolve) => setTimeout(resolve));
    ends.succeed?.();
    await expect(sixth).rejects.toMatchObject({ reason: 'usedUp' });
    expect(request).not.toHaveBeenCalled();
    expect((await summary(context)).photos).toBe(30);
  });

  test('the last use goes to the user if the scan fails', async () => {
    const { context, ends } = await scanInFlight();
    const sixth = spend(context, 'photo');
    ends.fail?.();
    await sixth;
    expect((await summary(context)).photos).toBe(30);
  });
});

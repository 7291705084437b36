import { saveVerdict } from '@/data/scan.repo';
import { createPhone } from '../../testing/phone';
import { readInbox } from './scanQueue.service';

test('the Inbox leaves out photos that the library no longer shows, and asks it only with access', async () => {
  const phone = createPhone();
  const { library } = phone.devices;
  const context = await phone.openContext();
  for (const [takenAt, assetId] of ['kept', 'deleted'].entries()) {
    library.add({ assetId, uri: assetId });
    await context.db.write((sql) => saveVerdict(sql, { assetId, takenAt }, 'food'));
  }
  library.remove('deleted');
  const kindOf = jest.spyOn(library, 'kindOf');
  async function inboxWith(access) {
    library.setAccess(access);
    return (await readInbox(context)).inbox.map(({ assetId }) => assetId);
  }

  expect(await inboxWith('unasked')).toEqual(['deleted', 'kept']);
  expect(kindOf).not.toHaveBeenCalled();
  expect(await inboxWith('limited')).toEqual([]);
  expect(await inboxWith('all')).toEqual(['kept']);
});

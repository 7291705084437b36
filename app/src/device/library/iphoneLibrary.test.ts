import { createIphoneLibrary } from './iphoneLibrary';

// Only the native module is replaced, by one that answers as its Swift source does.
const mockNative = { getPermissions: jest.fn(), subtypes: jest.fn(), metadata: jest.fn() };
jest.mock('../../../../node_modules/expo-media-library/src/ExpoMediaLibraryNext', () => ({
  __esModule: true,
  default: {
    getPermissionsAsync: (writeOnly: boolean) => mockNative.getPermissions(writeOnly),
    Album: Object,
    Asset: class {
      id: string;
      constructor(id: string) {
        this.id = id;
      }
      getMediaSubtypes() {
        return mockNative.subtypes(this.id);
      }
    },
    Query: class {
      filters: unknown[] = [];
      eq(...terms: unknown[]) {
        this.filters.push(['=', ...terms]);
        return this;
      }
      gte(...terms: unknown[]) {
        this.filters.push(['>=', ...terms]);
        return this;
      }
      exeForMetadata() {
        return mockNative.metadata(this.filters);
      }
    },
  },
}));

const library = createIphoneLibrary();

test.each([
  [{ granted: true, canAskAgain: true, accessPrivileges: 'all' }, 'all'],
  [{ granted: true, canAskAgain: true, accessPrivileges: 'limited' }, 'limited'],
  [{ granted: false, canAskAgain: false, accessPrivileges: 'none' }, 'denied'],
  [{ granted: false, canAskAgain: true, accessPrivileges: 'none' }, 'unasked'],
])('reads %j as %s', async (permission, access) => {
  mockNative.getPermissions.mockResolvedValue(permission);
  expect(await library.access()).toBe(access);
  expect(mockNative.getPermissions).toHaveBeenLastCalledWith(false);
});

test('asks for still images from an instant on, and leaves out those with no date', async () => {
  mockNative.metadata.mockResolvedValue([
    { id: 'ph://A/L0/001', creationTime: 1200 },
    { id: 'ph://B/L0/001', creationTime: null },
  ]);
  expect(await library.photosSince(1000)).toEqual([{ assetId: 'ph://A/L0/001', takenAt: 1200 }]);
  expect(mockNative.metadata).toHaveBeenCalledWith([
    ['=', 'mediaType', 'image'],
    ['>=', 'creationTime', 1000],
  ]);
});

test('tells screenshots and deleted photos from the rest, and passes other errors on', async () => {
  mockNative.subtypes
    .mockResolvedValueOnce(['hdr', 'livePhoto'])
    .mockResolvedValueOnce(['screenshot'])
    .mockRejectedValueOnce(Object.assign(new Error('Asset not found'), { code: 'ERR_ASSET_NOT_FOUND' }))
    .mockRejectedValueOnce(new Error('Unexpected'));
  expect(await library.kindOf('ph://A')).toBe('photo');
  expect(await library.kindOf('ph://B')).toBe('screenshot');
  expect(await library.kindOf('ph://C')).toBe('missing');
  await expect(library.kindOf('ph://D')).rejects.toThrow('Unexpected');
});

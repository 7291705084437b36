import {
  Asset,
  AssetField,
  MediaSubtype,
  MediaType,
  Query,
  getPermissionsAsync,
  presentPermissionsPicker,
  requestPermissionsAsync,
  type PermissionResponse,
} from 'expo-media-library';
import * as z from 'zod';
import type { Library, LibraryAccess } from './library.types';

const notFoundSchema = z.object({ code: z.literal('ERR_ASSET_NOT_FOUND') });

function accessOf({ granted, canAskAgain, accessPrivileges }: PermissionResponse): LibraryAccess {
  if (granted) return accessPrivileges === 'limited' ? 'limited' : 'all';
  return canAskAgain ? 'unasked' : 'denied';
}

export const createIphoneLibrary = (): Library => ({
  access: async () => accessOf(await getPermissionsAsync()),
  requestAccess: async () => accessOf(await requestPermissionsAsync()),
  chooseMore: () => presentPermissionsPicker(),

  async photosSince(start) {
    const assets = await new Query()
      .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
      .gte(AssetField.CREATION_TIME, start)
      .exeForMetadata();
    return assets.flatMap(({ id, creationTime }) =>
      creationTime === null ? [] : [{ assetId: id, takenAt: creationTime }],
    );
  },

  async kindOf(assetId) {
    try {
      const subtypes = await new Asset(assetId).getMediaSubtypes();
      return subtypes.includes(MediaSubtype.SCREENSHOT) ? 'screenshot' : 'photo';
    } catch (error) {
      if (notFoundSchema.safeParse(error).success) return 'missing';
      throw error;
    }
  },

  // An asset's ID is its `ph://` address, which expo-image and expo-image-manipulator both load.
  uriOf: (assetId) => assetId,
});

import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Archives } from './archives.types';

/** Tries every step, and ignores failures: the system empties these folders by itself in time. */
function tidy(...steps: (() => void)[]): void {
  for (const step of steps) {
    try {
      step();
    } catch {
      continue;
    }
  }
}

export const createIphoneArchives = (): Archives => ({
  create(name) {
    const folder = new Directory(Paths.cache, 'Archives');
    // A kill can have left an earlier one.
    if (folder.exists) folder.delete();
    const file = new File(folder, name);
    file.create({ intermediates: true });
    // A handle reports a full disk as an error. `write` with `append` would raise an Objective-C exception.
    const handle = file.open(FileMode.WriteOnly);
    return {
      write: (bytes) => handle.writeBytes(bytes),
      share() {
        handle.close();
        return shareAsync(file.uri);
      },
      release: () =>
        tidy(
          () => handle.close(),
          () => folder.delete(),
        ),
    };
  },

  async pick() {
    // The picker hands over a copy in the app's temporary folder, and fetches it from iCloud first.
    const { result: file } = await File.pickFileAsync({ mimeTypes: ['application/zip'] });
    if (!file) return null;
    // `slice` would load the whole file.
    const handle = file.open(FileMode.ReadOnly);
    return {
      size: file.size,
      async read(start, length) {
        handle.offset = start;
        return handle.readBytes(length);
      },
      release: () =>
        tidy(
          () => handle.close(),
          () => file.delete(),
        ),
    };
  },
});

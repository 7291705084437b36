import { Directory, File, Paths } from 'expo-file-system';

/** What a photo's file holds here, in place of pixels. */
export interface Picture {
  width: number;
  height: number;
  /** The sensor lay on its side, so the upright picture has its edges swapped. */
  isRotated?: boolean;
  format?: string;
  gps?: string;
}

/** The photo library's pictures, by their `ph://` address. */
export const libraryPictures = new Map<string, Picture>();

/** Native objects that hold a full-size bitmap until they are released. */
export const unreleased = new Set<object>();

class SharedObject {
  constructor() {
    unreleased.add(this);
  }
  release() {
    unreleased.delete(this);
  }
  protected use() {
    if (!unreleased.has(this)) throw new Error('The shared object was already released.');
  }
}

let savedCount = 0;

class ImageRef extends SharedObject {
  constructor(private readonly picture: Picture) {
    super();
  }
  get width() {
    this.use();
    return this.picture.width;
  }
  get height() {
    this.use();
    return this.picture.height;
  }
  async saveAsync({ format }: { format: string }) {
    const { width, height } = this;
    const folder = new Directory(Paths.cache, 'ImageManipulator');
    folder.create({ idempotent: true });
    const file = new File(folder, `${(savedCount += 1)}.jpg`);
    file.write(JSON.stringify({ width, height, format }));
    return { uri: file.uri, width, height };
  }
}

async function loadUpright(uri: string): Promise<Picture> {
  const picture = uri.startsWith('ph://')
    ? libraryPictures.get(uri)
    : (JSON.parse(await new File(uri).text()) as Picture);
  if (!picture) throw new Error('Image cannot be found');
  return picture.isRotated ? { width: picture.height, height: picture.width } : picture;
}

class Context extends SharedObject {
  constructor(private task: Promise<Picture>) {
    super();
  }
  resize(size: Picture) {
    this.use();
    this.task = this.task.then(() => size);
    return this;
  }
  async renderAsync() {
    this.use();
    return new ImageRef(await this.task);
  }
}

/** Stands in for expo-image-manipulator's native module, and answers as its Swift source does. */
export const nativeManipulator = { manipulate: (uri: string) => new Context(loadUpright(uri)) };

interface BytesPart {
  name: string;
  type: string;
  bytes(): Promise<Uint8Array>;
}

declare global {
  interface FormData {
    append(name: string, value: BytesPart): void;
  }
}

/** React Native cannot make a Blob from bytes, and expo/fetch takes any part that has `bytes()`. */
export function photoForm(jpeg: Uint8Array): FormData {
  const form = new FormData();
  form.append('photo', { name: 'photo.jpg', type: 'image/jpeg', bytes: async () => jpeg });
  return form;
}

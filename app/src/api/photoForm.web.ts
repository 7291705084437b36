export function photoForm(jpeg: Uint8Array): FormData {
  const form = new FormData();
  form.append('photo', new Blob([jpeg.slice()], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

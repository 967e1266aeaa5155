import type { PickPhotos } from './photo-picker';

/** A plain file input: whether a file is an image is for the server to say, file by file. */
export const pickPhotos: PickPhotos = (source) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: source === 'gallery',
    });
    if (source === 'camera') input.setAttribute('capture', 'environment');
    input.onchange = () => resolve(Array.from(input.files ?? [], (file) => ({ name: file.name, file })));
    input.oncancel = () => resolve([]);
    input.click();
  });

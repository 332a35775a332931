import { type Logo, MAX_LOGO_PIXELS } from '../src/domain/business';
import type { Pickers } from '../src/ports/files';

function chooseFile(accept: string): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

function scaleToLogo(image: ImageBitmap): Logo {
  const scale = MAX_LOGO_PIXELS / Math.max(image.width, image.height);
  const size = { width: Math.ceil(image.width * scale), height: Math.ceil(image.height * scale) };
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d')?.drawImage(image, 0, 0, size.width, size.height);
  return { ...size, pngBase64: canvas.toDataURL('image/png').replace(/^.*,/, '') };
}

export const devPickers: Pickers = {
  async pickFile({ maxBytes }) {
    const file = await chooseFile('');
    if (!file) return { status: 'cancelled' };
    if (file.size > maxBytes) return { status: 'tooLarge', fileName: file.name, byteCount: file.size };
    return { status: 'picked', value: { fileName: file.name, bytes: new Uint8Array(await file.arrayBuffer()) } };
  },
  async pickLogo() {
    const file = await chooseFile('image/*');
    if (!file) return { status: 'cancelled' };
    const image = await createImageBitmap(file).catch(() => null);
    return image ? { status: 'picked', value: scaleToLogo(image) } : { status: 'failed' };
  },
};

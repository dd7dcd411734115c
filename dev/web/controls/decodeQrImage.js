import jsQR from 'jsqr';

/** Resolves to the text of the QR code in the image `file`, or null when it has none. */
export async function decodeQrImage(file) {
  const bitmap = await createImageBitmap(file);
  const {width, height} = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.drawImage(bitmap, 0, 0);
  return jsQR(context.getImageData(0, 0, width, height).data, width, height)?.data ?? null;
}

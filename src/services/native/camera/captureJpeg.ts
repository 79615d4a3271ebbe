import type { CameraPhotoOutput } from 'react-native-vision-camera';

import { PHOTO_JPEG_QUALITY } from '../../../protocol/scan';
import { calculatePhotoGeometry, type Size } from './photoGeometry';

interface NativeObject {
  dispose(): void;
}

/** Captures the area that a cover-fit preview of `viewSize` shows. Nothing is written to disk. */
export async function captureJpeg(
  photoOutput: CameraPhotoOutput,
  viewSize: Size,
): Promise<ArrayBuffer> {
  const nativeObjects: NativeObject[] = [];
  function trackObject<Tracked extends NativeObject>(nativeObject: Tracked): Tracked {
    nativeObjects.push(nativeObject);
    return nativeObject;
  }

  try {
    const photo = trackObject(await photoOutput.capturePhoto({ flashMode: 'off' }, {}));
    const image = trackObject(await photo.toImageAsync());
    const { scaledSize, cropRect } = calculatePhotoGeometry(image, viewSize);
    // On iOS, resize applies the image's orientation flag and crop ignores it, so resize runs first
    // even when the size does not change.
    const scaledImage = trackObject(await image.resizeAsync(scaledSize.width, scaledSize.height));
    const { x, y, width, height } = cropRect;
    const croppedImage = trackObject(await scaledImage.cropAsync(x, y, x + width, y + height));
    const { buffer } = await croppedImage.toEncodedImageDataAsync('jpg', PHOTO_JPEG_QUALITY);
    return buffer;
  } finally {
    // On Android, a resize or crop that changes nothing shares its source's bitmap, so no image can
    // be disposed before encoding ends.
    nativeObjects.forEach(nativeObject => nativeObject.dispose());
  }
}

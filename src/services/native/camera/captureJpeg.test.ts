import { captureJpeg } from './captureJpeg';

const VIEW_SIZE = { width: 800, height: 400 };
const JPEG_BUFFER = new ArrayBuffer(4);

function createPipeline() {
  const disposedNames = [];
  const createNativeObject = (name, members) => ({
    ...members,
    dispose: () => disposedNames.push(name),
  });

  const croppedImage = createNativeObject('croppedImage', {
    toEncodedImageDataAsync: jest.fn(async () => ({ buffer: JPEG_BUFFER })),
  });
  const scaledImage = createNativeObject('scaledImage', {
    cropAsync: jest.fn(async () => croppedImage),
  });
  const image = createNativeObject('image', {
    width: 2592,
    height: 1944,
    resizeAsync: jest.fn(async () => scaledImage),
  });
  // A photo reports its size before rotation, and its image after rotation.
  const photo = createNativeObject('photo', {
    width: 1944,
    height: 2592,
    toImageAsync: async () => image,
  });
  return { photoOutput: { capturePhoto: async () => photo }, image, scaledImage, disposedNames };
}

it('returns the encoded crop', async () => {
  expect(await captureJpeg(createPipeline().photoOutput, VIEW_SIZE)).toBe(JPEG_BUFFER);
});

it('scales the upright image to 1600 px', async () => {
  const { photoOutput, image } = createPipeline();

  await captureJpeg(photoOutput, VIEW_SIZE);

  expect(image.resizeAsync).toHaveBeenCalledWith(1600, 1200);
});

it('passes the crop as start and end coordinates', async () => {
  const { photoOutput, scaledImage } = createPipeline();

  await captureJpeg(photoOutput, VIEW_SIZE);

  expect(scaledImage.cropAsync).toHaveBeenCalledWith(0, 200, 1600, 1000);
});

it('disposes every native object after a capture', async () => {
  const { photoOutput, disposedNames } = createPipeline();

  await captureJpeg(photoOutput, VIEW_SIZE);

  expect(disposedNames).toEqual(['photo', 'image', 'scaledImage', 'croppedImage']);
});

it('disposes the native objects created before a failure', async () => {
  const { photoOutput, scaledImage, disposedNames } = createPipeline();
  scaledImage.cropAsync.mockRejectedValue(new Error('out of memory'));

  await expect(captureJpeg(photoOutput, VIEW_SIZE)).rejects.toThrow('out of memory');

  expect(disposedNames).toEqual(['photo', 'image', 'scaledImage']);
});

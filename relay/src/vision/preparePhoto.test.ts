import sharp from 'sharp';
import { createImage, createJpeg } from '../../../dev/relay/testing/createJpeg';
import { preparePhoto } from './preparePhoto';

async function readSize(image) {
  const { width, height } = await sharp(image).metadata();
  return [width, height];
}

/** Returns a black 1000 px photo with one white mark of a tile's width. */
function createMarkedPhoto(left) {
  const mark = { create: { width: 60, height: 100, channels: 3, background: 'white' } };
  return createImage(1000, 100)
    .composite([{ input: mark, left, top: 0 }])
    .jpeg()
    .toBuffer();
}

async function containsMark(image) {
  return (await sharp(image).stats()).channels[0].max > 200;
}

it('enlarges each half of a 1600 px photo 1.5 times', async () => {
  const { whole, leftHalf, rightHalf } = await preparePhoto(await createJpeg(1600, 900));

  expect(await Promise.all([whole, leftHalf, rightHalf].map(readSize))).toEqual([
    [1600, 900],
    [1344, 1350],
    [1344, 1350],
  ]);
});

it.each([
  ['the first tile in the left half only', 0, [true, false]],
  ['a tile just left of the centre in both halves', 440, [true, true]],
  ['the last tile in the right half only', 940, [false, true]],
])('shows %s', async (_title, left, expected) => {
  const { leftHalf, rightHalf } = await preparePhoto(await createMarkedPhoto(left));

  expect(await Promise.all([leftHalf, rightHalf].map(containsMark))).toEqual(expected);
});

it('applies the EXIF orientation before it crops', async () => {
  const photo = await createImage(100, 400).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  expect(await readSize((await preparePhoto(photo)).rightHalf)).toEqual([1344, 600]);
});

it('removes the EXIF location from every image', async () => {
  const location = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 41/1 0/1' } };
  const photo = await createImage().withExif(location).jpeg().toBuffer();

  const images = [photo, ...Object.values(await preparePhoto(photo))];

  expect(images.map(image => image.includes('Exif'))).toEqual([true, false, false, false]);
});

it.each([
  [1, 1],
  [1600, 1],
  [1, 1600],
])('accepts a %ix%i photo', async (width, height) => {
  const { whole } = await preparePhoto(await createJpeg(width, height));

  expect(await readSize(whole)).toEqual([width, height]);
});

it('rejects a large photo from its header, without decoding it', async () => {
  const header = (await createJpeg(900, 1601)).subarray(0, 1000);

  await expect(preparePhoto(header)).rejects.toMatchObject({
    code: 'payload_too_large',
    message: 'the photo is 900x1601 px; expected at most 1600 px per side',
  });
});

it('rejects another format that sharp could decode', async () => {
  const png = await createImage().png().toBuffer();

  await expect(preparePhoto(png)).rejects.toMatchObject({ code: 'unsupported_media_type' });
});

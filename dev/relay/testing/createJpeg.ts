import sharp, { type Sharp } from 'sharp';

export function createImage(width: number = 320, height: number = 40): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'black' } });
}

export function createJpeg(width?: number, height?: number): Promise<Buffer<ArrayBuffer>> {
  return createImage(width, height).jpeg().toBuffer();
}

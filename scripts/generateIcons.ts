import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

import { createSvg, drawBackground, drawLogo, drawLogoSilhouette } from './icons/iconArt';

const IOS_ASSET_DIRECTORY = 'ios/Nanten/Images.xcassets';
const IOS_ICON_PIXELS = 1024;
const IOS_SCALES = [2, 3];

const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const PLAY_STORE_ICON_PIXELS = 512;
const ADAPTIVE_ICON_DP = 108;
/** A launcher mask can cut anything outside a circle of 66 dp. */
const ADAPTIVE_LOGO_DP = 60;

const STORE_ICON_LOGO_RATIO = 0.86;
const LAUNCH_IMAGE_DP = 288;
/** Android masks the launch image to a circle of two thirds of its side. */
const LAUNCH_LOGO_RATIO = 0.56;

function renderImage(content: string, sidePixels: number, logoRatio: number): Sharp {
  return sharp(Buffer.from(createSvg(content, sidePixels, logoRatio)));
}

function renderStoreIcon(sidePixels: number): Sharp {
  return renderImage(drawBackground() + drawLogo(), sidePixels, STORE_ICON_LOGO_RATIO);
}

function renderLaunchImage(scale: number): Sharp {
  return renderImage(drawLogo(), LAUNCH_IMAGE_DP * scale, LAUNCH_LOGO_RATIO);
}

async function writePng(filePath: string, image: Sharp): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await image.png({ compressionLevel: 9, adaptiveFiltering: true }).toFile(filePath);
  console.log(filePath);
}

async function generateIosImages(): Promise<void> {
  // App Store Connect rejects an icon with an alpha channel.
  const icon = renderStoreIcon(IOS_ICON_PIXELS).removeAlpha();
  await writePng(`${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`, icon);
  for (const scale of IOS_SCALES) {
    await writePng(
      `${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
      renderLaunchImage(scale),
    );
  }
}

async function generateAndroidImages(): Promise<void> {
  const layers = {
    background: drawBackground(),
    foreground: drawLogo(),
    monochrome: drawLogoSilhouette(),
  };
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const [layerName, content] of Object.entries(layers)) {
      await writePng(
        `${ANDROID_SOURCE_DIRECTORY}/res/mipmap-${density}/ic_launcher_${layerName}.png`,
        renderImage(content, ADAPTIVE_ICON_DP * scale, ADAPTIVE_LOGO_DP / ADAPTIVE_ICON_DP),
      );
    }
    await writePng(
      `${ANDROID_SOURCE_DIRECTORY}/res/drawable-${density}/launch_logo.png`,
      renderLaunchImage(scale),
    );
  }
  await writePng(
    `${ANDROID_SOURCE_DIRECTORY}/ic_launcher-playstore.png`,
    renderStoreIcon(PLAY_STORE_ICON_PIXELS),
  );
}

async function main(): Promise<void> {
  await generateIosImages();
  await generateAndroidImages();
}

main();

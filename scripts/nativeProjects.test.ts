import { readdirSync, readFileSync } from 'node:fs';
import sharp from 'sharp';

import { LANGUAGES } from '../src/localization/languages';
import { colors } from '../src/styles/theme';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Nanten/Images.xcassets';

const readText = filePath => readFileSync(filePath, 'utf8');
const infoPlist = readText('ios/Nanten/Info.plist');
const xcodeProject = readText('ios/Nanten.xcodeproj/project.pbxproj');
const fontFileNames = readdirSync('src/assets/fonts').filter(name => name.endsWith('.ttf'));

describe('iOS project', () => {
  it.each(fontFileNames)('bundles and registers %s', fileName => {
    expect(xcodeProject).toContain(`${fileName} in Resources`);
    expect(infoPlist).toContain(`<string>${fileName}</string>`);
  });

  it.each(LANGUAGES)('declares the language %s', language => {
    expect(infoPlist.match(/CFBundleLocalizations.*?<\/array>/s)[0]).toContain(`>${language}<`);
  });

  it.each(LANGUAGES)('explains the camera permission in %s', language => {
    expect(readText(`ios/Nanten/${language}.lproj/InfoPlist.strings`)).toMatch(
      /^"NSCameraUsageDescription" = ".+";$/m,
    );
  });

  it("launches in the theme's colour", () => {
    const colorSet = JSON.parse(readText(`${IOS_ASSETS}/LaunchBackground.colorset/Contents.json`));
    const { red, green, blue } = colorSet.colors[0].color.components;

    expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(colors.launch);
  });

  it('has a 1024 px icon without an alpha channel', async () => {
    const metadata = await sharp(`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`).metadata();

    expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });
});

describe('Android project', () => {
  it.each(LANGUAGES)('declares the language %s', language => {
    expect(readText(`${ANDROID_RESOURCES}/xml/locale_config.xml`)).toContain(
      `<locale android:name="${language}" />`,
    );
  });

  it("launches in the theme's colour", () => {
    expect(readText(`${ANDROID_RESOURCES}/values/colors.xml`)).toContain(
      `<color name="launch_background">${colors.launch}</color>`,
    );
  });
});

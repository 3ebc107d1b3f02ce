// Renders assets/icon.svg to every PNG that the app and the native projects use.
// Usage: [CHROMIUM_PATH=...] node scripts/renderAppIcons.mjs
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

const IOS_ASSETS = 'ios/Schemaproof/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const ROUNDED = 'svg { border-radius: 22.5% }';
const NO_BACKGROUND = '#background { display: none }';
const DARK = `${NO_BACKGROUND} #baseline { stroke: #7359f2 } #candidate { stroke: #bfb2ff }`;
const TINTED = `#background { fill: #000 } #baseline { stroke: #999 }
  #candidate { stroke: #ccc } #check { stroke: #fff }`;
const MONOCHROME = `${NO_BACKGROUND} #mark * { stroke: #000 }`;

// Launchers show the central 72 dp of 108 dp, and can mask all but a circle of 66 dp.
const ADAPTIVE_VIEW_BOX = '-320 -320 1664 1664';

function listAndroidImages([density, scale]) {
  const prefix = `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher`;
  const layer = { size: 108 * scale, viewBox: ADAPTIVE_VIEW_BOX };
  return [
    { path: `${prefix}.png`, size: 48 * scale, css: `${ROUNDED} svg { scale: 0.9 }` },
    { path: `${prefix}_background.png`, ...layer, css: '#mark { display: none }' },
    { path: `${prefix}_foreground.png`, ...layer, css: NO_BACKGROUND },
    { path: `${prefix}_monochrome.png`, ...layer, css: MONOCHROME },
  ];
}

const IMAGES = [
  { path: 'assets/icon.png', size: 256, css: ROUNDED },
  { path: `${IOS_ASSETS}/AppIcon.appiconset/light.png`, size: 1024, css: '' },
  { path: `${IOS_ASSETS}/AppIcon.appiconset/dark.png`, size: 1024, css: DARK },
  { path: `${IOS_ASSETS}/AppIcon.appiconset/tinted.png`, size: 1024, css: TINTED },
  { path: `${IOS_ASSETS}/LaunchIcon.imageset/icon@2x.png`, size: 192, css: ROUNDED },
  { path: `${IOS_ASSETS}/LaunchIcon.imageset/icon@3x.png`, size: 288, css: ROUNDED },
  { path: `${ANDROID_RESOURCES}/drawable-xxxhdpi/launch_icon.png`, size: 384, css: ROUNDED },
  ...Object.entries(ANDROID_DENSITIES).flatMap(listAndroidImages),
];

function resolveProjectPath(path) {
  return fileURLToPath(new URL(`../${path}`, import.meta.url));
}

const svg = readFileSync(resolveProjectPath('assets/icon.svg'), 'utf8');
const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
const page = await browser.newPage();

for (const { path, size, css, viewBox = '0 0 1024 1024' } of IMAGES) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>
    ${svg.replace(/viewBox="[^"]*"/, `viewBox="${viewBox}"`)}`);
  await page.screenshot({ path: resolveProjectPath(path), omitBackground: true });
}

await browser.close();

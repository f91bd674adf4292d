// Draws the app's icon and splash logo for every platform: npx tsx tools/icons.ts
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {launchChromium} from './setup/chromium';

const CADET_BLUE = '#5F9EA0';
const GOLDENROD = '#DAA520';
const GROUND = '#000000';
const FRET = '#3A3A3A';

/** Android's adaptive canvas. Launchers show the middle 72, and only a circle of 66 for certain. */
const CANVAS = 108;
const SHOWN = 72;

type Shape = [path: string, colour: string];

function box(x: number, y: number, width: number, height: number, radius: number): string {
  const corner = (dx: number, dy: number): string =>
    `a${radius},${radius} 0 0 1 ${dx * radius},${dy * radius}`;
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  return (
    `M${x - across / 2},${y - height / 2}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}` +
    `h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`
  );
}

/** Four strings, the G on top, with a root, its fifth and its flat seventh. */
function neck(stringLength: number): Shape[] {
  const strings = [36, 48, 60, 72].map((y, index): Shape => {
    const gauge = 1 + index * 0.5;
    return [box(54, y, stringLength, gauge, gauge / 2), CADET_BLUE];
  });
  return [
    [box(54, 54, 2, 44, 1), FRET],
    ...strings,
    [box(42, 48, 14, 14, 7), CADET_BLUE],
    [box(66, 60, 14, 14, 7), CADET_BLUE],
    [box(42, 72, 16, 16, 3), GOLDENROD],
  ];
}

const LOGO = neck(52);
const onGround = (radius: number): Shape[] => [
  [box(54, 54, SHOWN, SHOWN, radius), GROUND],
  ...neck(CANVAS),
];

function svg(shapes: Shape[], pixels: number): string {
  const margin = (CANVAS - SHOWN) / 2;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${margin} ${margin} ${SHOWN} ${SHOWN}">`,
    ...shapes.map(([path, colour]) => `  <path fill="${colour}" d="${path}"/>`),
    '</svg>\n',
  ].join('\n');
}

function vectorDrawable(shapes: Shape[], dp: number, viewport: number): string {
  const shift = (viewport - CANVAS) / 2;
  return [
    '<vector xmlns:android="http://schemas.android.com/apk/res/android"',
    `    android:width="${dp}dp" android:height="${dp}dp"`,
    `    android:viewportWidth="${viewport}" android:viewportHeight="${viewport}">`,
    `    <group android:translateX="${shift}" android:translateY="${shift}">`,
    ...shapes.map(
      ([path, colour]) =>
        `        <path android:fillColor="${colour}" android:pathData="${path}" />`,
    ),
    '    </group>',
    '</vector>\n',
  ].join('\n');
}

async function png(markup: string, pixels: number): Promise<Buffer> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({viewport: {width: pixels, height: pixels}});
    await page.setContent(`<body style="margin:0">${markup}</body>`);
    return await page.screenshot();
  } finally {
    await browser.close();
  }
}

async function main(): Promise<void> {
  const android = 'android/app/src/main/res';
  const ios = 'ios/BassScaleTrainer/Images.xcassets';
  const files = {
    'assets/icon.svg': svg(onGround(14), 512),
    [`${android}/drawable/ic_launcher_foreground.xml`]: vectorDrawable(neck(CANVAS), 108, CANVAS),
    [`${android}/drawable/bootsplash_logo.xml`]: vectorDrawable(LOGO, 288, CANVAS),
    // For Android 7, which has no adaptive icons.
    [`${android}/mipmap-anydpi/ic_launcher.xml`]: vectorDrawable(onGround(14), 48, SHOWN),
    [`${ios}/BootSplashLogo.imageset/logo.svg`]: svg(LOGO, 192),
    [`${ios}/AppIcon.appiconset/icon.png`]: await png(svg(onGround(0), 1024), 1024),
  };
  for (const [path, content] of Object.entries(files)) {
    writeFileSync(join(__dirname, '..', path), content);
  }
}

void main();

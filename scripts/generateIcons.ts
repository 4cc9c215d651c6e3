import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { darkColors, lightColors } from '../src/theme/colors';
import { createMarkSvg } from '../src/theme/mark';
import { createSvg, drawMark } from './icons/svg';
import { createWidgetPreviewSvg } from './icons/widgetPreview';

const OUTPUT_DIRECTORY = 'assets';

const FONT_FILES = [
  'node_modules/@expo-google-fonts/ibm-plex-sans/500Medium/IBMPlexSans_500Medium.ttf',
  'node_modules/@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf',
  'node_modules/@expo-google-fonts/ibm-plex-mono/500Medium/IBMPlexMono_500Medium.ttf',
];

const ICON_SIZE = 1024;
/** 24 dp on a 4× screen, the size that Android asks for in a notification icon. */
const GLYPH_SIZE = 96;
const WIDGET_PREVIEW_WIDTH = 960;

/** The mark's share of the icon's width. */
const MARK_RATIO = 0.74;
/** A launcher shows the central 72 of an adaptive icon's 108 dp, and may mask that to a circle. */
const ADAPTIVE_MARK_RATIO = 0.48;

const WHITE = lightColors.onPrimary;

const GRADIENT_BACKGROUND = [
  '<linearGradient id="gradient" x2="1" y2="1">',
  `<stop stop-color="#38A3F5"/><stop offset="1" stop-color="${lightColors.accent}"/>`,
  '</linearGradient>',
  '<rect width="100%" height="100%" fill="url(#gradient)"/>',
].join('');

/** iOS maps the luminance of an opaque greyscale icon to the user's tint. */
const BLACK_BACKGROUND = '<rect width="100%" height="100%" fill="black"/>';

function drawCenteredMark(color: string, ratio: number): string {
  const size = ICON_SIZE * ratio;
  const offset = (ICON_SIZE - size) / 2;
  return drawMark(color, offset, offset, size);
}

function writeImage(fileName: string, width: number, svg: string): void {
  const image = new Resvg(svg, {
    fitTo: { mode: 'width', value: width },
    font: { loadSystemFonts: false, fontFiles: FONT_FILES },
  });
  const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, image.render().asPng());
}

function writeIcon(name: string, ...layers: string[]): void {
  writeImage(`icons/${name}.png`, ICON_SIZE, createSvg(ICON_SIZE, ICON_SIZE, layers));
}

writeIcon('icon', GRADIENT_BACKGROUND, drawCenteredMark(WHITE, MARK_RATIO));
writeIcon('icon-dark', drawCenteredMark(darkColors.accent, MARK_RATIO));
writeIcon('icon-tinted', BLACK_BACKGROUND, drawCenteredMark(WHITE, MARK_RATIO));
writeIcon('adaptive-background', GRADIENT_BACKGROUND);
// Also the monochrome icon, of which Android uses only the alpha channel.
writeIcon('adaptive-foreground', drawCenteredMark(WHITE, ADAPTIVE_MARK_RATIO));

writeImage('icons/splash-light.png', ICON_SIZE, createMarkSvg(lightColors.accent));
writeImage('icons/splash-dark.png', ICON_SIZE, createMarkSvg(darkColors.accent));
writeImage('icons/notification.png', GLYPH_SIZE, createMarkSvg(WHITE));

writeImage('widget/mark-light.png', GLYPH_SIZE, createMarkSvg(lightColors.accent));
writeImage('widget/mark-dark.png', GLYPH_SIZE, createMarkSvg(darkColors.accent));
writeImage('widget/mark-lock-screen.png', GLYPH_SIZE, createMarkSvg(WHITE));
writeImage('widget/android-preview.png', WIDGET_PREVIEW_WIDTH, createWidgetPreviewSvg());

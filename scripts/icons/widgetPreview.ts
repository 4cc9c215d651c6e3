import { readFileSync } from 'node:fs';

import { lightColors, type ColorName } from '../../src/theme/colors';
import { radius } from '../../src/theme/layout';
import { widgetMetrics, type WidgetFontSize } from '../../src/widget/widgetMetrics';
import { createSvg, drawMark } from './svg';

const WIDTH = 320;
const HEIGHT = 160;
const FIRST_ROW_CENTER = 29;
const ROW_PITCH = 34;

const { padding, markSize, logoSize, logoGap, textGap, summaryWidth, columnGap } = widgetMetrics;

const SANS = 'font-family="IBM Plex Sans" font-weight="500"';
const SEMIBOLD = 'font-family="IBM Plex Sans" font-weight="600"';
const MONO = 'font-family="IBM Plex Mono" font-weight="500"';

const EXAMPLE_ROWS = [
  { symbol: 'BTC', price: '97,413', pnl: '+24.8%', color: 'gain' },
  { symbol: 'ETH', price: '3,422', pnl: '+11.2%', color: 'gain' },
  { symbol: 'SOL', price: '186.42', pnl: '−8.7%', color: 'loss' },
  { symbol: 'XRP', price: '2.31', pnl: '+20.3%', color: 'gain' },
] as const;

function drawText(
  text: string,
  [x, baseline]: [number, number],
  size: WidgetFontSize,
  color: ColorName,
  attributes: string,
): string {
  const style = `font-size="${widgetMetrics.fontSize[size]}" fill="${lightColors[color]}"`;
  return `<text x="${x}" y="${baseline}" ${style} ${attributes}>${text}</text>`;
}

function drawLogo(symbol: string, x: number, y: number): string {
  const png = readFileSync(`assets/logos/tokens/${symbol}.png`, 'base64');
  const bounds = `x="${x}" y="${y}" width="${logoSize}" height="${logoSize}"`;
  return [
    `<clipPath id="${symbol}"><rect ${bounds} rx="${logoSize / 2}"/></clipPath>`,
    `<image ${bounds} clip-path="url(#${symbol})" href="data:image/png;base64,${png}"/>`,
  ].join('');
}

function drawRow(row: (typeof EXAMPLE_ROWS)[number], index: number): string {
  const center = FIRST_ROW_CENTER + index * ROW_PITCH;
  const logoX = padding + summaryWidth + columnGap;
  const textX = logoX + logoSize + logoGap;
  return [
    drawLogo(row.symbol, logoX, center - logoSize / 2),
    drawText(row.symbol, [textX, center - 3], 'caption', 'text', SEMIBOLD),
    drawText(row.price, [textX, center + 12], 'micro', 'textMuted', MONO),
    drawText(
      row.pnl,
      [WIDTH - padding, center + 4],
      'micro',
      row.color,
      `${MONO} text-anchor="end"`,
    ),
  ].join('');
}

/** Returns the image for Android's widget picker: the widget with its default, hidden amounts. */
export function createWidgetPreviewSvg(): string {
  return createSvg(WIDTH, HEIGHT, [
    `<rect width="${WIDTH}" height="${HEIGHT}" rx="${radius.card}" fill="${lightColors.surface}"/>`,
    drawMark(lightColors.accent, padding, 15, markSize),
    drawText('Portfolio · USDT', [padding + markSize + textGap, 27], 'caption', 'textMuted', SANS),
    drawText('+18.42%', [padding, 74], 'headline', 'gain', MONO),
    drawText('All time', [padding, 93], 'micro', 'textMuted', SANS),
    drawText('+1.3%', [padding, 110], 'caption', 'gain', MONO),
    drawText('24h', [padding + 40, 110], 'micro', 'textMuted', SANS),
    drawText('As of Jan 9, 09:40', [padding, 143], 'micro', 'textMuted', SANS),
    ...EXAMPLE_ROWS.map(drawRow),
  ]);
}

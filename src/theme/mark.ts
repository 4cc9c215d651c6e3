export const MARK_VIEWBOX_SIZE = 48;

/** Returns the Tenki mark as SVG. It is the one source of the icon, splash, header and widgets. */
export function createMarkSvg(color: string): string {
  const size = MARK_VIEWBOX_SIZE;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${size} ${size}"`,
    ` fill="none" stroke="${color}" stroke-width="3.2" stroke-linecap="round" stroke-linejoin="round">`,
    '<path d="M11 32a8.2 8.2 0 0 1 1.2-16.2A12 12 0 0 1 35.3 14a9.2 9.2 0 0 1 3.2 17.5"/>',
    '<path d="M19.5 26v17M29.5 18v19" stroke-width="2"/>',
    `<rect x="17.5" y="30.5" width="4" height="8" rx=".6" fill="${color}" stroke-width="2.4"/>`,
    `<rect x="27.5" y="22.5" width="4" height="10" rx=".6" fill="${color}" stroke-width="2.4"/>`,
    '</svg>',
  ].join('');
}

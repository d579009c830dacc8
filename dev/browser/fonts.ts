const fontModules = import.meta.glob<string>('../../src/assets/fonts/*.ttf', {eager: true, import: 'default'});

/** The URL of each bundled font by its family name. */
export const FONT_URLS = new Map(
  Object.entries(fontModules).map(([path, url]) => [path.replace(/.*\/|\.ttf$/g, ''), url]),
);

export function registerFonts(): void {
  FONT_URLS.forEach((url, fontFamily) => document.fonts.add(new FontFace(fontFamily, `url(${url})`)));
}

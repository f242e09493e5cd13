import { fontFiles } from './fonts';

// Declared but not loaded: a browser then fetches only the faces that the page uses.
for (const [family, address] of Object.entries(fontFiles)) {
  document.fonts.add(new FontFace(family, `url(${address})`, { display: 'swap' }));
}

export function useFontsReady(): boolean {
  return true;
}

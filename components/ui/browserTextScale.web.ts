const USUAL_FONT_SIZE = 16;

/** React Native for Web sets text in pixels, which would ignore the browser's font size. */
export const browserTextScale: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

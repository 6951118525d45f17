import { ACCENTS, GROUNDS } from './tokens';

function luminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const share = parseInt(color.slice(at, at + 2), 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

test.each(['dark', 'light'])(
  'every text color has a contrast of 4.5 on the %s ground',
  (scheme) => {
    const { paper, muted } = GROUNDS[scheme];
    for (const color of [muted, ...Object.values(ACCENTS).map((pair) => pair[scheme])]) {
      const ratio = luminance(color) / luminance(paper);
      expect(Math.max(ratio, 1 / ratio)).toBeGreaterThanOrEqual(4.5);
    }
  },
);

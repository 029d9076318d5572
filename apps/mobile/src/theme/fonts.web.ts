import { typeface } from '.';

const WEIGHTS = {
  [typeface.regular]: 400,
  [typeface.semibold]: 600,
  [typeface.bold]: 700,
  [typeface.heavy]: 800,
};

// One variable file serves every weight. A browser starts from the last, and fetches another only for a missing letter.
export const ALPHABETS: string[] = [
  require('@fontsource-variable/inter/files/inter-greek-wght-normal.woff2'),
  require('@fontsource-variable/inter/files/inter-cyrillic-wght-normal.woff2'),
  require('@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2'),
  require('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2'),
];

export async function loadTypefaces() {
  const latinFaces = Object.entries(WEIGHTS).map(([family, weight]) => {
    const faces = ALPHABETS.map((url) => new FontFace(family, `url("${url}")`, { weight: String(weight) }));
    for (const face of faces) document.fonts.add(face);
    return faces.at(-1)?.load();
  });
  await Promise.all(latinFaces);
}

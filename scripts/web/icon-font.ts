import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import subsetFont from 'subset-font';

const WHOLE_FONT = require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf');
const FOLDER = 'assets/generated';

/** Every quoted word that names an icon, and its outline where the source puts `${name}-outline` together. */
export function iconNamesIn(source: string): string[] {
  const words = Array.from(source.matchAll(/(?<=['"])[a-z0-9-]+(?=['"])/g), ([word]) => word);
  const outlines = source.includes('}-outline`') ? words.map((word) => `${word}-outline`) : [];
  return [...words, ...outlines].filter((word) => Object.hasOwn(glyphs, word));
}

/** Writes the web's copy of Ionicons with only these icons in it: the whole font is 185 KB, compressed. */
export async function writeIconFont(names: string[] = Object.keys(glyphs)): Promise<void> {
  const kept = Object.entries(glyphs).filter(([name]) => names.includes(name));
  const characters = String.fromCodePoint(...kept.map(([, codePoint]) => codePoint));
  const font = await subsetFont(readFileSync(WHOLE_FONT), characters, { targetFormat: 'woff2' });
  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(`${FOLDER}/icons.woff2`, font);
  writeFileSync(`${FOLDER}/icons.json`, JSON.stringify(Object.fromEntries(kept)));
}

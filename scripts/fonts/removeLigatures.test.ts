import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { countLigatureLookups, removeLigatures } from './removeLigatures';

const FONT_DIRECTORY = join(__dirname, '../../assets/fonts');
const fontFileNames = readdirSync(FONT_DIRECTORY).filter((fileName) => fileName.endsWith('.ttf'));

test('removes the lookups of a font that has ligatures', () => {
  const sourceFont = readFileSync(
    require.resolve('@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf'),
  );

  const font = removeLigatures(sourceFont);

  expect(countLigatureLookups(sourceFont)).toBeGreaterThan(0);
  expect(countLigatureLookups(font)).toBe(0);
});

test.each(fontFileNames)('the bundled %s has no ligatures', (fileName) => {
  expect(countLigatureLookups(readFileSync(join(FONT_DIRECTORY, fileName)))).toBe(0);
});

// Writes the app's fonts, without ligatures, and their licenses to assets/fonts.
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { removeLigatures } from './removeLigatures';

const OUTPUT_DIRECTORY = 'assets/fonts';

const FAMILIES = [
  { family: 'JetBrainsMono', packageName: 'jetbrains-mono', weights: ['400Regular', '700Bold'] },
  {
    family: 'PlusJakartaSans',
    packageName: 'plus-jakarta-sans',
    weights: ['400Regular', '500Medium', '600SemiBold', '700Bold'],
  },
];

for (const { family, packageName, weights } of FAMILIES) {
  const packageDirectory = `node_modules/@expo-google-fonts/${packageName}`;
  copyFileSync(`${packageDirectory}/LICENSE_FONT`, `${OUTPUT_DIRECTORY}/${family}_LICENSE.txt`);
  for (const weight of weights) {
    const fileName = `${family}_${weight}.ttf`;
    const sourceFont = readFileSync(`${packageDirectory}/${weight}/${fileName}`);
    writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}`, removeLigatures(sourceFont));
  }
}

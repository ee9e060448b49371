import { readFileSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';

export interface ExportedBundle {
  platform: 'android' | 'ios';
  /** Module paths from the project root, such as `/src/core/url/parseUrl.ts`. */
  sources: string[];
  /** File names without the extension. */
  fontNames: string[];
  /** Null for an export with `--no-bytecode`. */
  bytecodeByteCount: number | null;
}

interface ExportMetadata {
  fileMetadata: Record<ExportedBundle['platform'], { bundle: string; assets: { path: string }[] }>;
}

type AssetMap = Record<string, { name: string; type: string; fileHashes: string[] }>;

const FONT_EXTENSIONS = ['ttf', 'otf', 'woff', 'woff2'];

/** Reads the output of `expo export --source-maps --dump-assetmap`. */
export function readExport(outputDirectory: string, platform: ExportedBundle['platform']): ExportedBundle {
  const readJson = <Value>(path: string): Value =>
    JSON.parse(readFileSync(join(outputDirectory, path), 'utf8')) as Value;

  const { bundle, assets } = readJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  // The asset map covers all platforms, and the metadata names a platform's assets by hash.
  const assetHashes = new Set(assets.map(({ path }) => basename(path)));
  const fontNames = Object.values(readJson<AssetMap>('assetmap.json'))
    .filter(({ type }) => FONT_EXTENSIONS.includes(type))
    .filter(({ fileHashes }) => fileHashes.some((hash) => assetHashes.has(hash)))
    .map(({ name }) => name);

  return {
    platform,
    sources: readJson<{ sources: string[] }>(`${bundle}.map`).sources,
    fontNames,
    bytecodeByteCount: bundle.endsWith('.hbc') ? statSync(join(outputDirectory, bundle)).size : null,
  };
}

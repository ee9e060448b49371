import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'assets/data/generated';

export function writeGeneratedData(name: string, data: unknown): void {
  const filePath = join(OUTPUT_DIRECTORY, `${name}.json`);
  const json = `${JSON.stringify(data)}\n`;
  writeFileSync(filePath, json);
  console.log(`${filePath}: ${Math.ceil(Buffer.byteLength(json) / 1024)} KB`);
}

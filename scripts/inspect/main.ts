// Usage: npm run --silent inspect -- urls|message|ioc FILE
// Runs the app's own code on FILE. Standard output holds only JSON, one value per line.
import { isUtf8 } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { inspectIoc } from './inspectIoc';
import { inspectMessage, inspectUrls } from './inspectLinks';

const USAGE = 'Usage: npm run --silent inspect -- urls|message|ioc FILE';

function readText(filePath: string): string {
  const bytes = readFileSync(filePath);
  // UTF-16 without a byte order mark is valid UTF-8 in which every other byte is NUL.
  if (!isUtf8(bytes) || bytes.includes(0))
    throw new Error(`${filePath} is not UTF-8 text. Save it as UTF-8.`);
  return new TextDecoder().decode(bytes);
}

async function runCommand([command, fileArgument, ...extraArguments]: string[]): Promise<unknown[]> {
  if (!fileArgument || extraArguments.length > 0) throw new Error(USAGE);
  // npm runs scripts in the project's root, and keeps the caller's directory in INIT_CWD.
  const filePath = resolve(process.env.INIT_CWD ?? '.', fileArgument);
  switch (command) {
    case 'urls':
      return inspectUrls(readText(filePath));
    case 'message':
      return [inspectMessage(readText(filePath))];
    case 'ioc':
      return [await inspectIoc(basename(filePath), readFileSync(filePath))];
    default:
      throw new Error(USAGE);
  }
}

runCommand(process.argv.slice(2)).then(
  (values) => values.forEach((value) => console.log(JSON.stringify(value))),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);

import { readFileSync } from 'node:fs';
import { join } from 'node:path';

// No compiler sees both sides of the module, so the names that they share are compared as text.

const MODULE_DIRECTORY = join(__dirname, '../../modules/notification-listener');

const binding = readFileSync(join(MODULE_DIRECTORY, 'index.ts'), 'utf8');
const readKotlin = (className) =>
  readFileSync(
    join(MODULE_DIRECTORY, `android/src/main/java/app/pretap/notificationlistener/${className}.kt`),
    'utf8',
  );
const findNames = (source, pattern) => [...source.matchAll(pattern)].map((match) => match[1]).sort();

const moduleDefinition = readKotlin('NotificationListenerModule');
const bindingClass = binding.slice(binding.indexOf('export declare class'));

test.each([
  ['module name', moduleDefinition, /\bName\("(\w+)"\)/g, binding, /NativeModule<\w+>\('(\w+)'\)/g],
  ['event', moduleDefinition, /QUEUE_EVENT = "(\w+)"/g, binding, /^ {2}(on\w+)\(/gm],
  ['constants', moduleDefinition, /\bConstant\("(\w+)"\)/g, bindingClass, /readonly (\w+):/g],
  [
    'synchronous functions',
    moduleDefinition,
    /\bFunction\("(\w+)"\)/g,
    bindingClass,
    /^ {2}(\w+)\(.*\): (?!Promise)/gm,
  ],
  [
    'asynchronous functions',
    moduleDefinition,
    /AsyncFunction.*?\("(\w+)"\)/g,
    bindingClass,
    /(\w+)\(.*\): Promise/g,
  ],
  ['task name', readKotlin('HeadlessTask'), /TASK_NAME = "(\w+)"/g, binding, /TASK_NAME = '(\w+)'/g],
])('Kotlin and TypeScript agree on the %s', (_kind, kotlin, kotlinPattern, typeScript, typeScriptPattern) => {
  const kotlinNames = findNames(kotlin, kotlinPattern);
  expect(kotlinNames).not.toEqual([]);
  expect(findNames(typeScript, typeScriptPattern)).toEqual(kotlinNames);
});

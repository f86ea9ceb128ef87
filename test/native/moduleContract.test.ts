import fs from 'node:fs';
import path from 'node:path';

import { Platform } from 'react-native';

import { readBindingContract, readNativeContract } from './moduleContracts';

const MODULES_DIRECTORY = path.join(__dirname, '../../modules');
const NATIVE_LAYOUT =
  Platform.OS === 'ios'
    ? { configKey: 'apple', directoryName: 'ios', extension: '.swift' }
    : { configKey: 'android', directoryName: 'android', extension: '.kt' };

function readModuleFile(...segments: string[]): string {
  return fs.readFileSync(path.join(MODULES_DIRECTORY, ...segments), 'utf8');
}

function getRegisteredClassNames(moduleName: string): string[] {
  const config = JSON.parse(readModuleFile(moduleName, 'expo-module.config.json'));
  return config[NATIVE_LAYOUT.configKey]?.modules ?? [];
}

function readNativeSources(moduleName: string): string[] {
  const directory = path.join(moduleName, NATIVE_LAYOUT.directoryName);
  return fs
    .readdirSync(path.join(MODULES_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith(NATIVE_LAYOUT.extension))
    .map((filePath) => readModuleFile(directory, filePath));
}

function readDefinitionSource(moduleName: string): string {
  return readNativeSources(moduleName).find((source) => source.includes('ModuleDefinition {')) ?? '';
}

const boundModuleNames = fs
  .readdirSync(MODULES_DIRECTORY)
  .filter((name) => fs.existsSync(path.join(MODULES_DIRECTORY, name, 'index.ts')));
const platformModuleNames = boundModuleNames.filter((name) => getRegisteredClassNames(name).length > 0);

describe.each(platformModuleNames)('%s', (moduleName) => {
  const bindingContract = readBindingContract(readModuleFile(moduleName, 'index.ts'), Platform.OS);

  test('defines the module name, functions, parameter counts and events of its binding', () => {
    expect(readNativeContract(readDefinitionSource(moduleName))).toEqual(bindingContract);
  });

  test('sends exactly the events that it declares', () => {
    const eventLiterals = readNativeSources(moduleName)
      .flatMap((source) => source.match(/sendEvent\([^,)]*/g) ?? [])
      .flatMap((call) => call.match(/(?<=")on\w+(?=")/g) ?? []);

    expect([...new Set(eventLiterals)].sort()).toEqual(bindingContract.eventNames);
  });

  test('registers the class that holds its definition for autolinking', () => {
    const source = readDefinitionSource(moduleName);
    const packageName = /^package (\S+)/m.exec(source)?.[1];
    const className = /class (\w+) ?: Module\b/.exec(source)?.[1];

    expect(getRegisteredClassNames(moduleName)).toEqual([[packageName, className].filter(Boolean).join('.')]);
  });
});

// On iOS, sendEvent delivers an event to every module that declares its name.
test('no two modules share an event name', () => {
  const eventNames = boundModuleNames.flatMap(
    (name) => readBindingContract(readModuleFile(name, 'index.ts'), Platform.OS).eventNames,
  );

  expect(eventNames.length).toBeGreaterThan(0);
  expect(eventNames).toEqual([...new Set(eventNames)]);
});

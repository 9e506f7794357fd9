import { existsSync } from 'node:fs';
import path from 'node:path';
import {
  findMatches,
  listFiles,
  MODULE_DIRECTORY,
  readText,
  runCommand,
} from './projectFiles';

const GENERATED_DIRECTORY = `${MODULE_DIRECTORY}/nitrogen/generated`;
const KOTLIN_PACKAGE = 'com/margelo/nitro/otolog';

const LANGUAGES = [
  {
    platform: 'ios',
    extension: 'swift',
    sourceDirectory: `${MODULE_DIRECTORY}/ios`,
    generatedDirectory: `${GENERATED_DIRECTORY}/ios/swift`,
    specMembers: /^ {2}(func (?!toString|getCxxWrapper).*|var \w+)/gm,
  },
  {
    platform: 'android',
    extension: 'kt',
    sourceDirectory: `${MODULE_DIRECTORY}/android/src/main/java/${KOTLIN_PACKAGE}`,
    generatedDirectory: `${GENERATED_DIRECTORY}/android/kotlin/${KOTLIN_PACKAGE}`,
    specMembers: /^ {2}abstract ((?:fun|val) .*)/gm,
  },
];
type Language = (typeof LANGUAGES)[number];

/** Removes the differences between a generated and a written declaration. */
function normalizeCode(code: string): string {
  return code
    .replace(/Dictionary<String, String>/g, '[String: String]')
    .replace(/\((any \w+)\)/g, '$1')
    .replace(/(throws) -> Void$|(\)): Unit$/gm, '$1$2')
    .replace(/\s/g, '')
    .replace(/,\)/g, ')');
}

function findUnimplementedMembers(name: string, language: Language): string[] {
  const { extension, sourceDirectory, generatedDirectory } = language;
  const sourcePath = `${sourceDirectory}/Hybrid${name}.${extension}`;
  if (!existsSync(sourcePath)) {
    return [`${sourcePath} is missing`];
  }
  const source = normalizeCode(readText(sourcePath));
  const spec = readText(`${generatedDirectory}/Hybrid${name}Spec.${extension}`);
  return [`: Hybrid${name}Spec`, ...findMatches(spec, language.specMembers)]
    .map((member) => member.replace(/^(var|val) /, ''))
    .filter((member) => !source.includes(normalizeCode(member)))
    .map((member) => `${sourcePath} lacks "${member}"`);
}

/** Objects that only other objects create need no registration. */
function listCreatedObjects(): string[] {
  return listFiles('src/platform', '.ts').flatMap((filePath) =>
    findMatches(readText(filePath), /createHybridObject<\w+>\(\s*'(\w+)'/g),
  );
}

export function checkNitroObjects(): string[] {
  runCommand('npm', ['run', 'generate:native']);
  const { autolinking } = JSON.parse(
    readText(`${MODULE_DIRECTORY}/nitro.json`),
  );
  const createdNames = listCreatedObjects();

  return listFiles(`${MODULE_DIRECTORY}/src`, '.nitro.ts').flatMap(
    (specPath) => {
      const name = path.basename(specPath, '.nitro.ts');
      const [platforms] = findMatches(
        readText(specPath),
        /HybridObject<\{([^}]*)\}>/g,
      );
      return LANGUAGES.filter(({ platform }) =>
        platforms.includes(platform),
      ).flatMap((language) => {
        const registration = autolinking[name]?.[language.platform];
        const isUnregistered =
          createdNames.includes(name) &&
          registration?.implementationClassName !== `Hybrid${name}`;
        return [
          ...findUnimplementedMembers(name, language),
          ...(isUnregistered
            ? [`nitro.json does not register ${name} on ${language.platform}`]
            : []),
        ];
      });
    },
  );
}

import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { PBXFileReference, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import { listFiles, readPlist } from './projectFiles';
import type { PBXBuildFile } from '@bacons/xcode';

const APP_DIRECTORY = 'ios/Otolog';
/** Build settings name these, and no build phase does. */
const SETTINGS_FILES = ['Info.plist', 'Otolog.entitlements'];
/** CocoaPods copies this package's fonts into the app. */
const ICON_FONT_DIRECTORY =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';

function getPaths(buildFiles: PBXBuildFile[]): string[] {
  return buildFiles
    .map((buildFile) => buildFile.props.fileRef)
    .filter(PBXFileReference.is)
    .map((reference) => path.join('ios', reference.props.path ?? ''));
}

function findUnbundledFonts(resourcePaths: string[]): string[] {
  const bundledNames = [
    ...resourcePaths,
    ...listFiles(ICON_FONT_DIRECTORY, '.ttf'),
  ].map((filePath) => path.basename(filePath));
  const fontNames = readPlist(`${APP_DIRECTORY}/Info.plist`).UIAppFonts;
  return (fontNames as string[]).filter((name) => !bundledNames.includes(name));
}

export function checkXcodeProject(): string[] {
  const project = XcodeProject.open('ios/Otolog.xcodeproj/project.pbxproj');
  const [target] = project.rootObject.props.targets.filter(PBXNativeTarget.is);
  const sourcePaths = getPaths(target.getSourcesBuildPhase().props.files);
  const resourcePaths = getPaths(target.getResourcesBuildPhase().props.files);

  const untargetedPaths = readdirSync(APP_DIRECTORY)
    .filter((name) => !name.startsWith('.') && !SETTINGS_FILES.includes(name))
    .map((name) => path.join(APP_DIRECTORY, name))
    .filter((filePath) => {
      const phase = filePath.endsWith('.swift') ? sourcePaths : resourcePaths;
      return !phase.includes(filePath);
    });

  return [
    ...untargetedPaths.map((filePath) => `${filePath} is not in the target`),
    ...[...sourcePaths, ...resourcePaths]
      .filter((filePath) => !existsSync(filePath))
      .map((filePath) => `${filePath} is in the target, but does not exist`),
    ...findUnbundledFonts(resourcePaths).map(
      (name) => `${name} is in UIAppFonts, but is not bundled`,
    ),
  ];
}

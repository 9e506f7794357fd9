/** Verifies what can be verified about the phone builds without Xcode or the Android SDK. */
import { checkAutolinking } from './nativeChecks/checkAutolinking';
import { checkCodegen } from './nativeChecks/checkCodegen';
import { checkNitroObjects } from './nativeChecks/checkNitroObjects';
import { checkPermissions } from './nativeChecks/checkPermissions';
import { checkReleaseBundle } from './nativeChecks/checkReleaseBundle';
import { checkSwiftSyntax } from './nativeChecks/checkSwiftSyntax';
import { checkXcodeProject } from './nativeChecks/checkXcodeProject';

/** Each check returns a description of every problem that it found. */
const CHECKS: Record<string, () => string[]> = {
  'Swift syntax': checkSwiftSyntax,
  'Xcode project': checkXcodeProject,
  'Nitro objects': checkNitroObjects,
  Permissions: checkPermissions,
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
  'iOS release bundle': () => checkReleaseBundle('ios'),
  'Android release bundle': () => checkReleaseBundle('android'),
};

for (const [name, runCheck] of Object.entries(CHECKS)) {
  const problems = runCheck();
  console.log(`${problems.length === 0 ? 'passed' : 'FAILED'}  ${name}`);
  for (const problem of problems) {
    console.log(`        ${problem}`);
    process.exitCode = 1;
  }
}

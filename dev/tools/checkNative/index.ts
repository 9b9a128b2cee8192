import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './androidProject';
import { checkBundle } from './bundle';
import { checkIosProject } from './iosProject';
import { PLATFORMS, prebuildCopy } from './project';
import { checkSwiftSyntax } from './swiftSyntax';
import { checkWidgetLayouts } from './widgetLayouts';

async function checkNativeOutput(outputDirectory: string): Promise<void> {
  const prebuildDirectory = path.join(outputDirectory, 'prebuild');
  prebuildCopy(prebuildDirectory);
  checkIosProject(prebuildDirectory);
  await checkAndroidProject(prebuildDirectory);
  checkSwiftSyntax(prebuildDirectory);
  for (const platform of PLATFORMS) {
    checkWidgetLayouts(platform, prebuildDirectory);
    checkBundle(platform, path.join(outputDirectory, `${platform}-bundle`));
  }
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'deckle-native-'));
void checkNativeOutput(temporaryDirectory).finally(() =>
  rmSync(temporaryDirectory, { recursive: true }),
);

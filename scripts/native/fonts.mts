import path from 'node:path';

import { assertValue, findMatches, readPlist } from './projectFiles.mts';
import { listAppResources } from './xcodeProject.mts';

/** Checks that both apps bundle the same fonts, and that iOS registers each of them. */
export function checkFonts(): void {
  const androidFonts = findMatches('android/app/build.gradle', /from\(".+\/(.+\.ttf)"\)/g);
  const iosFonts = listAppResources()
    .filter(resourcePath => resourcePath.endsWith('.ttf'))
    .map(resourcePath => path.basename(resourcePath));
  assertValue('the font list of the Xcode project', iosFonts, androidFonts);

  // The pod of the icon package copies Ionicons.ttf.
  const { UIAppFonts } = readPlist('ios/Chalkbeam/Info.plist');
  assertValue('UIAppFonts', UIAppFonts, [...iosFonts, 'Ionicons.ttf']);
}

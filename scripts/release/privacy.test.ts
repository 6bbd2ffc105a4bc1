import { ANDROID_RESOURCES } from '../projectFiles';
import { INFO_PLIST, MAIN_MANIFEST, RELEASE_MANIFEST } from './parsers';
import { findPrivacyProblems } from './privacy';
import { editFile } from './testFiles';

it('reports a release manifest that keeps INTERNET', () => {
  const files = editFile(RELEASE_MANIFEST, 'tools:node="remove"', '');

  expect(findPrivacyProblems(files)).toEqual([
    'The release build does not remove android.permission.INTERNET',
  ]);
});

it('reports that cloud backup is allowed', () => {
  const files = editFile(MAIN_MANIFEST, 'Backup="false"', 'Backup="true"');

  expect(findPrivacyProblems(files)).toEqual([
    'android:allowBackup is true; expected false',
  ]);
});

it('reports a domain that a device transfer would copy', () => {
  const files = editFile(
    `${ANDROID_RESOURCES}/xml/data_extraction_rules.xml`,
    /(<device-transfer>.*)<exclude domain="database"[^>]*>/s,
    '$1',
  );

  expect(findPrivacyProblems(files)).toEqual([
    '<device-transfer> does not exclude domain database',
  ]);
});

it('reports iOS file sharing', () => {
  const files = editFile(
    INFO_PLIST,
    '<dict>',
    '<dict><key>UIFileSharingEnabled</key><true/>',
  );

  expect(findPrivacyProblems(files)).toEqual([
    'Info.plist must not set UIFileSharingEnabled',
  ]);
});

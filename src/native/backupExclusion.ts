import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { BACKUP_EXCLUDED_DIRECTORY_NAME, requireBackupExclusionModule } from '../../modules/backup-exclusion';

/** Call at each launch, before the first write. On Android, plugins/withBackupRules.js does this job. */
export function applyBackupExclusion(): void {
  if (Platform.OS !== 'ios') return;
  const directory = new Directory(Paths.document, BACKUP_EXCLUDED_DIRECTORY_NAME);
  try {
    requireBackupExclusionModule().excludeDirectory(directory.uri);
  } catch (error) {
    // A full disk must not prevent monitoring. The next launch tries again.
    console.error(`excludeDirectory failed for ${directory.uri}`, error);
  }
}

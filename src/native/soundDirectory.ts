import { Directory, File, Paths } from 'expo-file-system';

import { BACKUP_EXCLUDED_DIRECTORY_NAME } from '../../modules/backup-exclusion';

export function getSoundDirectory(): Directory {
  return new Directory(Paths.document, BACKUP_EXCLUDED_DIRECTORY_NAME, 'sounds');
}

export function getSoundFile(relativePath: string): File {
  return new File(getSoundDirectory(), relativePath);
}

import { File, Paths } from 'expo-file-system';

/** Deletes a file in the app's cache. Any other file is the user's own, and is left alone. */
export function deleteCachedFile(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}

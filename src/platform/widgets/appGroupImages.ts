import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { widgetsDirectory } from 'expo-widgets';
import type { ImageRequireSource } from 'react-native';

/**
 * Copies a bundled image to the App Group directory, because the iOS widget extension cannot
 * resolve the app's assets. Returns the URI of the copy.
 */
export async function copyImageToAppGroup(image: ImageRequireSource): Promise<string> {
  const asset = Asset.fromModule(image);
  // The content hash in the name replaces an image that an app update has changed.
  const sharedFile = new File(widgetsDirectory, `${asset.hash}.${asset.type}`);
  if (!sharedFile.exists) {
    // `downloadAsync` always sets `localUri`.
    const { localUri } = await asset.downloadAsync();
    await new File(localUri!).copy(sharedFile);
  }
  return sharedFile.uri;
}

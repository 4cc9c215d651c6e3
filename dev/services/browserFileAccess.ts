import { getDocumentAsync } from 'expo-document-picker';

import type { FileAccess } from '../../src/services';

/** A browser has no share sheet for files, so the preview downloads the file instead. */
export const browserFileAccess: FileAccess = {
  shareTextFile: (fileName, text) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    return Promise.resolve(URL.revokeObjectURL(link.href));
  },
  pickFile: async () => {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    return file ? { byteCount: file.size, readText: () => file.text() } : null;
  },
};

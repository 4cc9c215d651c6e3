import type { FileAccess } from '../../src/services';

export class FakeFileAccess implements FileAccess {
  readonly sharedFiles: { fileName: string; text: string }[] = [];
  /** The content of the file that the user picks; null cancels the picker. */
  pickedText: string | null = null;

  async shareTextFile(fileName: string, text: string) {
    this.sharedFiles.push({ fileName, text });
  }

  async pickFile() {
    const text = this.pickedText;
    if (text === null) return null;
    return { byteCount: Buffer.byteLength(text), readText: async () => text };
  }
}

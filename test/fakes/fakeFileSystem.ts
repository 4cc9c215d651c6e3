// An in-memory replacement for the parts of expo-file-system that src/platform uses.

/** File contents by URI. */
export const files = new Map<string, string>();

export const Paths = { cache: 'file:///cache' };

class Path {
  readonly uri: string;

  constructor(...segments: (string | Path)[]) {
    this.uri = segments
      .map((segment) => (segment instanceof Path ? segment.uri : segment))
      .join('/');
  }
}

export class Directory extends Path {
  private listFileUris() {
    return [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }

  /** A directory is only the common prefix of its files. */
  get exists() {
    return this.listFileUris().length > 0;
  }

  create() {
    if (this.exists) throw new Error(`Directory already exists: uri=${this.uri}`);
  }

  delete() {
    if (!this.exists) throw new Error(`Directory does not exist: uri=${this.uri}`);
    for (const uri of this.listFileUris()) files.delete(uri);
  }
}

export class File extends Path {
  get exists() {
    return files.has(this.uri);
  }

  get size() {
    return Buffer.byteLength(files.get(this.uri) ?? '');
  }

  write(text: string) {
    files.set(this.uri, text);
  }

  async text() {
    const text = files.get(this.uri);
    if (text === undefined) throw new Error(`File does not exist: uri=${this.uri}`);
    return text;
  }

  async copy(destination: File) {
    if (destination.exists) throw new Error(`File already exists: uri=${destination.uri}`);
    destination.write(await this.text());
  }
}

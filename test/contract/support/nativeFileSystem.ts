// A fake of expo-file-system's native module, after its Swift and Kotlin sources. The package's
// own JavaScript runs on top of it.

import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { TextDecoder } from 'node:util';

import { Platform } from 'react-native';

/** The space stands for an iOS container path that needs percent-encoding. */
export const SANDBOX_DIRECTORY = fs.mkdtempSync(path.join(tmpdir(), 'cutleaf sandbox-'));
export const CACHE_DIRECTORY = path.join(SANDBOX_DIRECTORY, 'Caches');
export const DOCUMENT_DIRECTORY = path.join(SANDBOX_DIRECTORY, 'Documents');

const OPEN_FLAGS: Record<string, string> = { r: 'r', wa: 'a', wt: 'w' };

export function convertPathToUri(filePath: string) {
  return pathToFileURL(filePath).href.replace(/[[\]|^]/g, encodeURIComponent);
}

export function convertUriToPath(uri: string) {
  if (Platform.OS === 'android' && /[ [\]|^]/.test(uri)) {
    throw new Error(`java.net.URISyntaxException: Illegal character in path: ${uri}`);
  }
  return decodeURIComponent(uri.replace('file://', '').replace(/[?#].*/, ''));
}

function readStats(uri: string) {
  return fs.statSync(convertUriToPath(uri), { throwIfNoEntry: false });
}

class FileSystemPath {
  uri: string;

  constructor(uri: string) {
    this.uri = uri;
  }

  get nativePath() {
    return convertUriToPath(this.uri);
  }

  validatePath() {}

  delete() {
    fs.rmSync(this.nativePath, { recursive: true });
  }
}

class FileSystemFile extends FileSystemPath {
  get exists() {
    return readStats(this.uri)?.isFile() ?? false;
  }

  get size() {
    return readStats(this.uri)?.size ?? null;
  }

  create({ intermediates = false } = {}) {
    if (intermediates) fs.mkdirSync(path.dirname(this.nativePath), { recursive: true });
    fs.writeFileSync(this.nativePath, '', { flag: 'wx' });
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.nativePath));
  }

  async text() {
    return new TextDecoder('utf-8', { fatal: Platform.OS === 'ios' }).decode(await this.bytes());
  }

  open(mode: string) {
    // On iOS no mode creates the file.
    fs.accessSync(this.nativePath);
    const descriptor = fs.openSync(this.nativePath, OPEN_FLAGS[mode]);
    return {
      offset: 0,
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      writeBytes: (bytes: Uint8Array) => fs.writeSync(descriptor, bytes),
      close: () => fs.closeSync(descriptor),
    };
  }

  async copy(destination: FileSystemFile, { overwrite = false } = {}) {
    if (overwrite && destination.exists) destination.delete();
    fs.copyFileSync(this.nativePath, destination.nativePath, fs.constants.COPYFILE_EXCL);
  }

  async move(destination: FileSystemFile, options?: { overwrite?: boolean }) {
    await this.copy(destination, options);
    this.delete();
  }
}

class FileSystemDirectory extends FileSystemPath {
  constructor(uri: string) {
    super(uri.endsWith('/') ? uri : `${uri}/`);
  }

  get exists() {
    return fs.existsSync(this.nativePath);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (!this.exists) fs.mkdirSync(this.nativePath, { recursive: intermediates });
    else if (!idempotent) throw new Error(`The directory already exists (uri ${this.uri})`);
  }

  listAsRecords() {
    return fs.readdirSync(this.nativePath, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: convertPathToUri(path.join(this.nativePath, entry.name)),
    }));
  }
}

export const nativeFileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  FileSystemDownloadTask: class {},
  FileSystemUploadTask: class {},
  cacheDirectory: convertPathToUri(CACHE_DIRECTORY),
  documentDirectory: convertPathToUri(DOCUMENT_DIRECTORY),
  availableDiskSpace: 5_000_000_000,
  info(uri: string) {
    const stats = readStats(uri);
    return { exists: stats !== undefined, isDirectory: stats?.isDirectory() ?? null };
  },
};

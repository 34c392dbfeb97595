/**
 * Photos that must outlive the cache directory. Store a file's name, never its URI: on iOS the
 * document directory moves with each update of the app.
 */
export interface FileStore {
  /** Copies a photo into the account's directory, and resolves to its relative name. */
  save(uid: string, sourceUri: string): Promise<string>;
  /** Resolves to the names of the account's files, without those in subdirectories. */
  list(uid: string): Promise<string[]>;
  resolveUri(name: string): string;
  readBase64(uri: string): Promise<string>;
  /** Resolves to `null` if the file is missing. */
  readText(name: string): Promise<string | null>;
  /** Leaves no file if it fails. */
  writeText(name: string, text: string): Promise<void>;
  /** Does nothing if the file is missing. */
  remove(name: string): Promise<void>;
  /** Removes every file of the account, and the cached photos and exports. */
  clear(uid: string): Promise<void>;
}

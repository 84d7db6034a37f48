export interface LocalFile {
  path: string;
  name: string;
  sizeBytes: number;
}

interface Transfer {
  url: string;
  headers: Record<string, string>;
}

export interface Files {
  /** Where a sound with this file key is kept, in the app's files folder. */
  soundPath(fileKey: string): string;
  /** The file keys of the sounds that are there. */
  listSounds(): Promise<string[]>;
  readText(path: string): Promise<string>;
  /** Writes to the folder that the share sheet can read, and gives the path. */
  writeTemporary(name: string, text: string): Promise<string>;
  /** Empties that folder. */
  clearTemporary(): Promise<void>;
  move(fromPath: string, toPath: string): Promise<void>;
  /** Does nothing if there is no such file. */
  remove(path: string): Promise<void>;
  /** Only a whole 200 reply leaves a file at `toPath`. */
  download(request: Transfer & { toPath: string }): Promise<{ status: number }>;
  /** Posts `fields` and then `file` as multipart. */
  upload(
    request: Transfer & {
      fields: Record<string, string>;
      file: LocalFile;
      onProgress?: (fraction: number) => void;
    },
  ): Promise<{ status: number; body: string }>;
}

export interface Picker {
  /** Gives a copy that the caller moves or removes, or null if the user cancelled. */
  pick(kind: "audio" | "any"): Promise<LocalFile | null>;
}

/** The system's share sheet. Each call resolves when it closes, also on a cancel. */
export interface Share {
  text(message: string): Promise<void>;
  file(path: string, mimeType: string): Promise<void>;
}

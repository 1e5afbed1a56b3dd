export type PickFileResult =
  {status: 'picked'; content: string} | {status: 'cancelled' | 'too_large'};

export interface BackupFileService {
  /** Writes `content` to a cache file and opens the share sheet. Rejects on failure. */
  shareFile(fileName: string, content: string): Promise<'shared' | 'cancelled'>;
  /** Reads a user-picked file as UTF-8 unless it exceeds `maxByteCount`. Rejects on failure. */
  pickFile(maxByteCount: number): Promise<PickFileResult>;
  /** Deletes every file that `shareFile` or `pickFile` left in the cache. */
  deleteCachedFiles(): Promise<void>;
}

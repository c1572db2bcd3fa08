/** A file that the user chose. It may be large, so it is read in parts. */
export interface PickedFile {
  name: string;
  size: number;
  /** Shorter than `length` only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

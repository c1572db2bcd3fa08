/** Someone else's work that ships with the app. */
export interface Credit {
  name: string;
  licence: string;
  /** What it is used for, and by whom it is. */
  note?: string;
  address?: string;
  /** Each as positions in `Licences.paragraphs`, since most differ only in the copyright line. */
  notices: number[][];
}

export interface Licences {
  data: Credit[];
  software: Credit[];
  paragraphs: string[];
}

export const textOfNotice = (notice: number[], paragraphs: string[]): string =>
  notice.map((position) => paragraphs[position]).join('\n\n');

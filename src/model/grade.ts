export type Grade = 'A' | 'B' | 'C' | 'D' | 'F';

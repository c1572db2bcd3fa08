/** Whether the text holds a record of an App Privacy Report. */
export const hasReportRecord = (text: string): boolean =>
  /"type"\s*:\s*"(networkActivity|access)"/.test(text);

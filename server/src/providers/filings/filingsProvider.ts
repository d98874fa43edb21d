// SCAFFOLD(filings)
export type FilingsProvider = object;

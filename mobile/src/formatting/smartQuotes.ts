/** Replaces straight apostrophes and quotation marks, as the server sends them, with curly ones. */
export function applySmartQuotes(text: string): string {
  return text
    .replace(/"([^"]*)"/g, '“$1”')
    .replace(/(^|[\s(“])'(?=\S.*')/g, '$1‘')
    .replaceAll("'", '’');
}

/** Makes the next picture that a browser phone scans read as these lines. */
export function nextScanReads({ page }, ...lines) {
  page.once('dialog', (dialog) => dialog.accept(lines.join('\n')));
}

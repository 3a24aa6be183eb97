function downloadFile({ text, fileName, mimeType }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
}

/** Downloads what a phone would share. A PDF arrives as its HTML, which the browser can print. */
export const browserSharing = {
  sharePdf: async ({ html, fileName }) =>
    downloadFile({ text: html, fileName: `${fileName}.html`, mimeType: 'text/html' }),
  shareText: async (file) => downloadFile(file),
  async clearExports() {},
};

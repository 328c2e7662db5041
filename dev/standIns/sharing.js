function downloadFile({ name, mimeType, content }) {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  anchor.download = name;
  anchor.click();
}

/** Downloads what the phone would hand to the share sheet. */
export const sharing = {
  shareText: async (content) =>
    downloadFile({ name: 'shared.txt', mimeType: 'text/plain', content }),
  shareFile: async (file) => downloadFile(file),
};

export function createFakeSharing(onOpenUrl) {
  const sharedItems = [];
  return {
    sharedItems,
    async shareText(content) {
      sharedItems.push(content);
    },
    async sharePdf(link) {
      sharedItems.push(link);
      onOpenUrl?.(link.url);
    },
    async deleteSharedFiles() {
      sharedItems.length = 0;
    },
  };
}

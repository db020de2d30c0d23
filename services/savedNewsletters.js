import { useNewsletterDownloadStore } from '../stores/newsletterDownloadStore';
import { useSavedNewsletterStore } from '../stores/savedNewsletterStore';

function getFileName(issue) {
  return `newsletter-${issue.id}.pdf`;
}

function getDownload(issue) {
  return useNewsletterDownloadStore.getState()[issue.id];
}

function setDownload(issue, download) {
  useNewsletterDownloadStore.setState({ [issue.id]: download });
}

/** Downloads an issue, and records it as saved only once the whole file is stored. */
export async function saveNewsletter({ files }, issue) {
  if (getDownload(issue)) return;
  const abortController = new AbortController();
  const reportProgress = (bytesWritten) =>
    setDownload(issue, { abortController, progress: Math.min(1, bytesWritten / issue.sizeBytes) });

  reportProgress(0);
  try {
    await files.download({
      url: issue.pdfUrl,
      fileName: getFileName(issue),
      sizeBytes: issue.sizeBytes,
      signal: abortController.signal,
      onProgress: reportProgress,
    });
    await useSavedNewsletterStore.setState(({ issuesById }) => ({
      issuesById: { ...issuesById, [issue.id]: { ...issue, savedAt: Date.now() } },
    }));
  } catch (error) {
    if (!abortController.signal.aborted) throw error;
  } finally {
    setDownload(issue, undefined);
  }
}

export function cancelNewsletterDownload(issue) {
  getDownload(issue)?.abortController.abort();
}

export async function removeSavedNewsletter({ files }, issue) {
  await useSavedNewsletterStore.setState((state) => {
    const { [issue.id]: removedIssue, ...issuesById } = state.issuesById;
    return { issuesById };
  });
  await files.remove(getFileName(issue));
}

export function getSavedNewsletterUri({ files }, issue) {
  return files.getUri(getFileName(issue));
}

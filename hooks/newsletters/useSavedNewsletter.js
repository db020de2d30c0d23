import {
  cancelNewsletterDownload,
  getSavedNewsletterUri,
  removeSavedNewsletter,
  saveNewsletter,
} from '../../services/savedNewsletters';
import { useNewsletterDownloadStore } from '../../stores/newsletterDownloadStore';
import { useSavedNewsletterStore } from '../../stores/savedNewsletterStore';
import { showToast } from '../../stores/toastStore';
import { useDevice } from '../useDevice';

function getSaveStatus(issue, savedIssue, download) {
  if (download) return 'saving';
  if (!savedIssue) return 'unsaved';
  return savedIssue.pdfUrl === issue.pdfUrl ? 'saved' : 'outdated';
}

/** `status` is 'unsaved', 'saving', 'saved', or 'outdated' when staff have replaced the PDF. */
export function useSavedNewsletter(issue) {
  const device = useDevice();
  const savedIssue = useSavedNewsletterStore((state) => state.issuesById[issue.id]);
  const download = useNewsletterDownloadStore((state) => state[issue.id]);

  return {
    status: getSaveStatus(issue, savedIssue, download),
    progress: download?.progress,
    savedUri: savedIssue && getSavedNewsletterUri(device, issue),
    savedVersion: savedIssue?.pdfUrl,
    saveIssue: () =>
      saveNewsletter(device, issue).catch(() =>
        showToast("We couldn't save this issue. Check your connection and free space."),
      ),
    cancelDownload: () => cancelNewsletterDownload(issue),
    removeIssue: () =>
      removeSavedNewsletter(device, issue).catch(() =>
        showToast("We couldn't remove the saved copy."),
      ),
  };
}

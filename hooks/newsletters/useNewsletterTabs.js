import { useState } from 'react';
import { useSavedNewsletterStore } from '../../stores/newsletterStore';

/** Groups `issues` into `tabs`, each `{ label, issues }`: one a year, then Saved if any are. */
export function useNewsletterTabs(issues = []) {
  const savedIssuesById = useSavedNewsletterStore((state) => state.issuesById);
  const [selectedLabel, selectTab] = useState(null);

  const tabs = [...new Set(issues.map(({ year }) => year))].map((year) => ({
    label: String(year),
    issues: issues.filter((issue) => issue.year === year),
  }));
  const savedIssues = issues.filter(({ id }) => id in savedIssuesById);
  if (savedIssues.length > 0) tabs.push({ label: 'Saved', issues: savedIssues });

  const selectedTab = tabs.find(({ label }) => label === selectedLabel) ?? tabs[0];
  return { tabs, selectedTab, selectTab };
}

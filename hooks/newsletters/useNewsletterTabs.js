import { useState } from 'react';
import { useSavedNewsletterStore } from '../../stores/savedNewsletterStore';

/** Groups `issues` into `tabs`, each `{ label, issues }`: All, Saved and one a year. None is empty. */
export function useNewsletterTabs(issues = []) {
  const savedIssuesById = useSavedNewsletterStore((state) => state.issuesById);
  const [selectedLabel, selectTab] = useState(null);

  const yearTabs = [...new Set(issues.map(({ year }) => year))].map((year) => ({
    label: String(year),
    issues: issues.filter((issue) => issue.year === year),
  }));
  const tabs = [
    { label: 'All', issues },
    { label: 'Saved', issues: issues.filter(({ id }) => id in savedIssuesById) },
    ...yearTabs,
  ].filter((tab) => tab.issues.length > 0);

  const selectedTab = tabs.find(({ label }) => label === selectedLabel) ?? tabs[0];
  return { tabs, selectedTab, selectTab };
}

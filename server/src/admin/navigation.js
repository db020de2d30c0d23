import { capCount, listWaitingQueues } from './today/queues.js';

/** The sidebar, in order. `pathSegments` are the first segments of the paths in each section. */
export const SECTIONS = [
  { key: 'today', label: 'Today', icon: 'view-dashboard-outline', pathSegments: [''] },
  { key: 'pickups', label: 'Pickups', icon: 'truck-outline' },
  { key: 'receipts', label: 'Receipts', icon: 'receipt-text-outline' },
  { key: 'equipment', label: 'Equipment', icon: 'laptop' },
  { key: 'shifts', label: 'Shifts', icon: 'clock-outline' },
  { key: 'people', label: 'People', icon: 'account-group-outline' },
  { key: 'locations', label: 'Locations', icon: 'map-marker-outline' },
  { key: 'events', label: 'Events', icon: 'calendar-outline' },
  { key: 'content', label: 'Content', icon: 'newspaper-variant-outline' },
  { key: 'faq', label: 'FAQ', icon: 'chat-question-outline' },
  { key: 'documents', label: 'Documents', icon: 'file-certificate-outline' },
  { key: 'reports', label: 'Reports', icon: 'chart-bar' },
  {
    key: 'settings',
    label: 'Settings',
    icon: 'cog-outline',
    pathSegments: ['settings', 'categories', 'imports', 'audit-log'],
  },
].map((section) => ({ pathSegments: [section.key], ...section }));

export function findSection(request) {
  const [, firstSegment] = request.path.toLowerCase().split('/');
  return SECTIONS.find(({ pathSegments }) => pathSegments.includes(firstSegment));
}

function sumSectionCounts(queues, sectionKey) {
  return queues
    .filter(({ section }) => section === sectionKey)
    .reduce((total, { count }) => total + count, 0);
}

export function createNavigationLoader(context) {
  return async function loadNavigation(request, response, next) {
    const queues = await listWaitingQueues(context);
    const currentSection = findSection(request);
    response.locals.currentPath = `/admin${request.path}`;
    response.locals.navigation = SECTIONS.map((section) => ({
      ...section,
      href: `/admin/${section.pathSegments[0]}`,
      isCurrent: section === currentSection,
      count: capCount(sumSectionCounts(queues, section.key)),
    }));
    next();
  };
}

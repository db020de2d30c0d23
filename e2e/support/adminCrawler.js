const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Reduces a URL to its route, as in /pickups/:id. */
function getRoutePath(url) {
  return new URL(url).pathname.replace('/admin', '').replace(UUID_PATTERN, ':id');
}

/** Links to one route lead to different pages when their filters or their rows' badges differ. */
function getPageName({ href, badgeText = '' }) {
  const status = new URL(href).searchParams.get('status') ?? '';
  const words = `admin ${getRoutePath(href)} ${status} ${badgeText}`.toLowerCase();
  return words.match(/[a-z]+/g).join('-');
}

function listLinks(page) {
  return page.locator('a[href^="/admin/"]').evaluateAll((links) =>
    links.map((link) => ({
      href: link.href,
      badgeText: [...(link.closest('tr')?.querySelectorAll('.pill') ?? [])]
        .map((badge) => badge.textContent)
        .join(' '),
    })),
  );
}

async function isHtmlPage(page, href) {
  const response = await page.request.head(href, { failOnStatusCode: true });
  return response.headers()['content-type'].startsWith('text/html');
}

/**
 * Follows the admin links from the current page, calls `visitPage(name)` on one page of each kind,
 * and returns the route of every link that it followed. A broken link throws.
 */
async function crawlAdmin(page, visitPage) {
  const startLink = { href: page.url() };
  // A Map's iterator also yields the entries that are added during the loop.
  const hrefsByName = new Map([[getPageName(startLink), startLink.href]]);
  for (const [name, href] of hrefsByName) {
    if (!(await isHtmlPage(page, href))) continue;
    await page.goto(href);
    await page.locator('details').evaluateAll((elements) => {
      for (const element of elements) element.open = true;
    });
    for (const link of await listLinks(page)) {
      if (!hrefsByName.has(getPageName(link))) hrefsByName.set(getPageName(link), link.href);
    }
    await visitPage(name);
  }
  return [...hrefsByName.values()].map(getRoutePath);
}

module.exports = { crawlAdmin, getRoutePath };

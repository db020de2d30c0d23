import { parse } from 'node-html-parser';

const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
const ROW_KEY_PATTERN = /\[(\d+|\w+day)\]/g;

/** Reduces a URL or a route's path to a form in which the two compare equal, as in /faq/:id. */
export function normalizeRoutePath(path) {
  return path
    .split('?')[0]
    .replace('/admin', '')
    .replace(UUID_PATTERN, ':id')
    .replace(/:\w+/g, ':id');
}

function readType(control) {
  if (control.getAttribute('inputmode') === 'numeric') return 'number';
  return control.getAttribute('type') ?? 'text';
}

function readValue(control) {
  if (control.tagName === 'TEXTAREA') return control.text;
  if (control.tagName === 'SELECT') {
    const option =
      control.querySelector('option[selected]') ?? control.querySelector('option:not([value=""])');
    return option?.getAttribute('value');
  }
  return control.getAttribute('value') ?? (control.hasAttribute('checked') ? 'on' : '');
}

/** Returns one form for each URL that its buttons submit to. */
function readForms(form, pageUrl) {
  const controls = form.querySelectorAll('input[name], textarea[name], select[name]');
  const fields = controls.map((control) => ({
    name: control.getAttribute('name'),
    type: readType(control),
    value: readValue(control),
  }));
  const urls = [
    form.getAttribute('action') ?? pageUrl.split('?')[0],
    ...form.querySelectorAll('[formaction]').map((button) => button.getAttribute('formaction')),
  ];
  return urls.map((url) => ({
    method: form.getAttribute('method') ?? 'get',
    url,
    fields: fields.filter(({ name }) => name !== 'csrfToken'),
  }));
}

/** Links to one route lead to different forms when their query keys or their rows' badges differ. */
function getPageKey(link) {
  const [path, query] = link.getAttribute('href').split('?');
  const badges = link.closest('tr')?.querySelectorAll('.pill') ?? [];
  const queryKeys = new URLSearchParams(query).keys();
  return [normalizeRoutePath(path), ...queryKeys, ...badges.map(({ text }) => text)].join();
}

/** Follows the links from Today, and returns one `{ method, url, fields }` for each form's route. */
export async function crawlAdminForms(staff) {
  const formsByRoute = new Map();
  // A Map's iterator also yields the entries that are added during the loop.
  const urlsByPageKey = new Map([['/', '/admin/']]);
  for (const url of urlsByPageKey.values()) {
    const response = await staff.get(url).redirects(1).expect(200);
    if (response.type !== 'text/html') continue;
    const page = parse(response.text);
    for (const template of page.querySelectorAll('template')) template.remove();

    for (const link of page.querySelectorAll('a[href^="/admin/"]')) {
      const pageKey = getPageKey(link);
      if (!urlsByPageKey.has(pageKey)) urlsByPageKey.set(pageKey, link.getAttribute('href'));
    }
    const elements = page.querySelectorAll('main form');
    for (const form of elements.flatMap((element) => readForms(element, response.req.path))) {
      formsByRoute.set(`${form.method} ${normalizeRoutePath(form.url)}`, form);
    }
  }
  return [...formsByRoute.values()];
}

/** Keeps one of each field that a form repeats by row or weekday. */
export function listDistinctFields({ fields }) {
  return [
    ...new Map(fields.map((field) => [field.name.replace(ROW_KEY_PATTERN, ''), field])).values(),
  ];
}

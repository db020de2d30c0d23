import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import {
  formatCount,
  formatInstant,
  formatLocalDate,
  formatMinutes,
  ITEM_CONDITION_LABELS,
} from '@respruce/rules';
import nunjucks from 'nunjucks';
import { BRAND_COLORS, BRAND_NAME, LOGO_SVG } from '../brand.js';
import { getIconPath } from '../icons.js';

const { SafeString } = nunjucks.runtime;

const COMPACT_NUMBER_FORMAT = new Intl.NumberFormat('en-US', { notation: 'compact' });

/** Renders a decorative Material Design icon from its kebab-case name. */
function renderIcon(name) {
  return new SafeString(
    `<svg class="mdi" viewBox="0 0 24 24" aria-hidden="true"><path d="${getIconPath(name)}"/></svg>`,
  );
}

/** Reads the value of a field such as "email" or "items[0][qty]". */
function readField(form, name) {
  return name.match(/[^[\]]+/g).reduce((value, key) => value?.[key], form?.values);
}

function getFieldValue(form, name) {
  const value = readField(form, name) ?? '';
  return typeof value === 'object' ? '' : value;
}

function getRowCount(form, name, minRowCount) {
  const rows = readField(form, name);
  return Math.max(Array.isArray(rows) ? rows.length : 0, minRowCount);
}

/** Accepts `{ value: label }`, an array of strings or an array of `{ value, label }`. */
function normalizeOptions(options) {
  if (!Array.isArray(options)) {
    return Object.entries(options).map(([value, label]) => ({ value, label }));
  }
  return options.map((option) =>
    typeof option === 'string' ? { value: option, label: option } : option,
  );
}

function getInitials(name) {
  const initials = name.match(/(?<=^|\s)\S/gu) ?? [];
  return [initials.at(0), initials.slice(1).at(-1)].join('').toUpperCase();
}

const GLOBALS = {
  brandName: BRAND_NAME,
  brandColors: BRAND_COLORS,
  logo: new SafeString(LOGO_SVG.toString()),
  itemConditionLabels: ITEM_CONDITION_LABELS,
  icon: renderIcon,
  generateId: () => `id-${randomUUID()}`,
  getFieldValue,
  getRowCount,
  normalizeOptions,
};

const FILTERS = {
  date: (instant, pattern = 'MMM d, yyyy') => formatInstant(instant, pattern),
  time: (instant) => formatInstant(instant, 'h:mm a'),
  dateTime: (instant) => formatInstant(instant, 'MMM d, yyyy, h:mm a'),
  localDate: (localDate, pattern = 'MMM d, yyyy') => formatLocalDate(localDate, pattern),
  minutes: formatMinutes,
  count: formatCount,
  number: (value) => value.toLocaleString('en-US'),
  compactNumber: COMPACT_NUMBER_FORMAT.format,
  initials: getInitials,
  mailto: (email) => `mailto:${encodeURIComponent(email).replace('%40', '@')}`,
};

/** Template names are relative to this directory. Output is escaped; filters render null as "". */
export function configureTemplates(app) {
  const loader = new nunjucks.FileSystemLoader(fileURLToPath(new URL('.', import.meta.url)));
  const environment = new nunjucks.Environment(loader, {
    autoescape: true,
    trimBlocks: true,
    lstripBlocks: true,
  });
  for (const [name, value] of Object.entries(GLOBALS)) environment.addGlobal(name, value);
  for (const [name, format] of Object.entries(FILTERS)) {
    environment.addFilter(name, (value, ...args) =>
      (value ?? '') === '' ? '' : format(value, ...args),
    );
  }
  environment.express(app);
  app.set('view engine', 'njk');
}

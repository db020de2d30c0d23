/** The item types that the form suggests, with their icons. A member can type any other. */
export const ITEM_TYPE_ICONS = new Map([
  ['Laptops', 'laptop'],
  ['Desktops', 'desktop-tower-monitor'],
  ['Tablets', 'tablet'],
  ['Monitors', 'monitor'],
  ['Phones', 'cellphone'],
  ['Printers', 'printer-outline'],
]);

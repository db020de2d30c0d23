const MIN_HEIGHT_FOR_HEADER = 160;
const MIN_WIDTH_FOR_TILES = 290;

// Each row fits a 3-digit hour total. The first row that the widget is large enough for applies.
const FONT_SIZES_BY_WIDGET_SIZE = [
  { minWidth: 335, minHeight: MIN_HEIGHT_FOR_HEADER, primary: 22, secondary: 20 },
  { minWidth: MIN_WIDTH_FOR_TILES, minHeight: 0, primary: 20, secondary: 16 },
  { minWidth: 160, minHeight: MIN_HEIGHT_FOR_HEADER, primary: 22, secondary: 15 },
  { minWidth: 130, minHeight: 125, primary: 17, secondary: 15 },
  { minWidth: 0, minHeight: 0, primary: 14, secondary: 13 },
];

export function getWidgetLayout(width, height) {
  return {
    isWide: width >= MIN_WIDTH_FOR_TILES,
    hasHeader: height >= MIN_HEIGHT_FOR_HEADER,
    fontSizes: FONT_SIZES_BY_WIDGET_SIZE.find(
      ({ minWidth, minHeight }) => width >= minWidth && height >= minHeight,
    ),
  };
}

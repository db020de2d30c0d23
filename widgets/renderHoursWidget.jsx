import { darkTheme, lightTheme } from '../styles/theme';
import HoursWidget from './HoursWidget';
import { getWidgetContent } from './widgetContent';

/** Returns both appearances; the launcher picks one. `width` and `height` are in dp. */
export function renderHoursWidget(session, { width, height }) {
  const props = { content: getWidgetContent(session), width, height };
  return {
    light: <HoursWidget {...props} colors={lightTheme.colors} />,
    dark: <HoursWidget {...props} colors={darkTheme.colors} />,
  };
}

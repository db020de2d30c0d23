import { FlexWidget, SvgWidget } from 'react-native-android-widget';
import { lightTheme } from '../styles/theme';
import WidgetText from './WidgetText';

const { onHeader: treeColor, logoCircuitOnHeader: circuitColor } = lightTheme.colors;

// A widget cannot use react-native-svg components, only SVG source.
const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48" stroke-linecap="round" stroke-linejoin="round">
  <path d="M24 3l9 12h-4l10 12h-5l10 12H4l10-12H9l10-12h-4z" fill="${treeColor}" stroke="${treeColor}" stroke-width="3"/>
  <path d="M24 40v5" stroke="${treeColor}" stroke-width="6"/>
  <path d="M24 44V15M24 37l-6-5h-2M24 31l5-5" fill="none" stroke="${circuitColor}" stroke-width="3"/>
</svg>`;

export default function WidgetHeader() {
  return (
    <FlexWidget style={{ flexDirection: 'row', alignItems: 'center' }}>
      <SvgWidget svg={LOGO_SVG} style={{ width: 18, height: 18, marginRight: 6 }} />
      <WidgetText text="Respruce" fontSize={13} isBold />
    </FlexWidget>
  );
}

import { TextWidget } from 'react-native-android-widget';
import { fontFamilies, lightTheme } from '../styles/theme';

export default function WidgetText({ text, fontSize = 12, isBold = false, maxLines = 1 }) {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      // A widget cannot grow or scroll, so larger text would cut off the totals.
      allowFontScaling={false}
      style={{
        color: lightTheme.colors.onHeader,
        fontFamily: isBold ? fontFamilies.extraBold : fontFamilies.medium,
        fontSize,
      }}
    />
  );
}

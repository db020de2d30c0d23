import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';
import { useLayout } from '../../hooks/useLayout';
import { updateSettings, useSettingsStore } from '../../stores/settingsStore';
import { darkTheme, lightTheme, radii, spacing } from '../../styles/theme';
import { Grid } from '../ui';
import OptionTile from './OptionTile';

const PREVIEW_SIZE = 64;

const APPEARANCES = [
  { value: 'system', label: 'System', themes: [lightTheme, darkTheme] },
  { value: 'light', label: 'Light', themes: [lightTheme] },
  { value: 'dark', label: 'Dark', themes: [darkTheme] },
];

/** Draws a miniature screen, split into one vertical slice for each of `themes`. */
function ThemePreview({ themes }) {
  const width = PREVIEW_SIZE / themes.length;
  return (
    <View aria-hidden style={styles.preview}>
      {themes.map(({ colors }, index) => (
        <Svg
          key={index}
          width={width}
          height={PREVIEW_SIZE}
          viewBox={`${index * width} 0 ${width} ${PREVIEW_SIZE}`}
        >
          <Rect width={64} height={30} fill={colors.headerStart} />
          <Rect x={8} y={7} width={22} height={4} rx={2} fill={colors.onHeader} />
          <Rect y={17} width={64} height={60} rx={7} fill={colors.background} />
          {[24, 42].map((y) => (
            <G key={y} transform={`translate(7 ${y})`}>
              <Rect width={50} height={14} rx={4} fill={colors.surface} stroke={colors.border} />
              <Rect x={4} y={4} width={6} height={6} rx={2} fill={colors.primary} />
              <Rect x={14} y={6} width={28} height={2.5} rx={1} fill={colors.outline} />
            </G>
          ))}
        </Svg>
      ))}
    </View>
  );
}

export default function AppearancePicker() {
  const appearance = useSettingsStore((state) => state.appearance);
  const { isNarrow } = useLayout();
  return (
    <View role="radiogroup" aria-label="Appearance" style={styles.picker}>
      <Grid columnCount={isNarrow ? 2 : APPEARANCES.length}>
        {APPEARANCES.map(({ value, label, themes }) => (
          <OptionTile
            key={value}
            label={label}
            isSelected={value === appearance}
            borderRadius={radii.input}
            onPress={() => updateSettings({ appearance: value })}
          >
            <ThemePreview themes={themes} />
          </OptionTile>
        ))}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { paddingVertical: spacing.md },
  preview: { flexDirection: 'row' },
});

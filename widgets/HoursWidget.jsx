// The library calls these components as plain functions: no hooks, fragments or null results.
import { FlexWidget } from 'react-native-android-widget';
import { radii, spacing } from '../styles/theme';
import WidgetHeader from './WidgetHeader';
import { getWidgetLayout } from './widgetLayout';
import WidgetText from './WidgetText';

const TIME_CLOCK_URL = 'respruce://volunteer';
const COLUMN_STYLE = { flex: 1, width: 0, height: 'match_parent' };

function Total({ label, value, fontSize, style }) {
  return (
    <FlexWidget style={style}>
      <WidgetText text={label} fontSize={11} />
      <WidgetText text={value} fontSize={fontSize} isBold />
    </FlexWidget>
  );
}

function StatusColumn({ content: { title, message, notice }, layout: { hasHeader, fontSizes } }) {
  return (
    <FlexWidget style={{ ...COLUMN_STYLE, justifyContent: 'space-between' }}>
      {hasHeader && <WidgetHeader />}
      <FlexWidget>
        <WidgetText text={title} fontSize={fontSizes.primary} isBold />
        <WidgetText text={message} maxLines={3} />
        {notice && <WidgetText text={notice} fontSize={11} isBold />}
      </FlexWidget>
    </FlexWidget>
  );
}

function TotalsColumn({ content: { title, notice, totals }, layout: { hasHeader, fontSizes } }) {
  const [weekTotal, monthTotal] = totals;
  return (
    <FlexWidget style={{ ...COLUMN_STYLE, justifyContent: 'space-between' }}>
      {hasHeader && <WidgetHeader />}
      <Total {...weekTotal} fontSize={fontSizes.primary} />
      <Total {...monthTotal} fontSize={fontSizes.secondary} />
      <WidgetText text={notice ?? title} fontSize={11} isBold />
    </FlexWidget>
  );
}

function TileColumn({ totals, colors, fontSize }) {
  const tileStyle = {
    flex: 1,
    width: 'match_parent',
    height: 0,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.headerEnd,
  };
  return (
    <FlexWidget style={{ ...COLUMN_STYLE, marginLeft: spacing.sm, flexGap: spacing.sm }}>
      {totals.map((total) => (
        <Total key={total.label} {...total} fontSize={fontSize} style={tileStyle} />
      ))}
    </FlexWidget>
  );
}

function getAccessibilityLabel({ title, message, notice, totals = [] }) {
  const totalTexts = totals.map(({ label, value }) => `${label}: ${value}`);
  return ['Respruce', ...totalTexts, notice, title, message].filter(Boolean).join('. ');
}

export default function HoursWidget({ content, colors, width, height }) {
  const layout = getWidgetLayout(width, height);
  const { isWide, hasHeader, fontSizes } = layout;
  const MainColumn = content.totals && !isWide ? TotalsColumn : StatusColumn;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: TIME_CLOCK_URL }}
      accessibilityLabel={getAccessibilityLabel(content)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        paddingHorizontal: spacing.md,
        paddingVertical: hasHeader ? spacing.md : spacing.sm,
        borderRadius: radii.sheet,
        backgroundGradient: {
          from: colors.headerStart,
          to: colors.headerEnd,
          orientation: 'TL_BR',
        },
      }}
    >
      <MainColumn content={content} layout={layout} />
      {content.totals && isWide && (
        <TileColumn totals={content.totals} colors={colors} fontSize={fontSizes.secondary} />
      )}
    </FlexWidget>
  );
}

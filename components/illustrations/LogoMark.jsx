import { Circle, G, Path } from 'react-native-svg';

/** The logo's shapes in a 48 × 48 box, for use inside an Svg. */
export default function LogoMark({ treeColor, circuitColor, transform }) {
  return (
    <G transform={transform} strokeLinecap="round" strokeLinejoin="round">
      <Path
        d="M24 3l9 12h-4l10 12h-5l10 12H4l10-12H9l10-12h-4z"
        fill={treeColor}
        stroke={treeColor}
        strokeWidth={3}
      />
      <Path d="M24 40v5" stroke={treeColor} strokeWidth={6} />
      <Path
        d="M24 44V16M24 37l-6-5h-2M24 31l5-5"
        fill="none"
        stroke={circuitColor}
        strokeWidth={2}
      />
      <Circle cx={24} cy={15} r={2.6} fill={circuitColor} />
      <Circle cx={15.5} cy={32} r={2.4} fill={circuitColor} />
      <Circle cx={29.5} cy={25.5} r={2.4} fill={circuitColor} />
    </G>
  );
}

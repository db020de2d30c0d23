import { Path } from 'react-native-svg';

/** A tree whose trunk stands at (x, y). */
export default function Spruce({ x, y, height, color }) {
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${height / 100})`}
      d="M0-100l17 29h-8l18 29h-9l18 30H3V0h-6v-12h-33l18-30h-9l18-29h-8z"
      fill={color}
      stroke={color}
      strokeWidth={4}
      strokeLinejoin="round"
    />
  );
}

import { G, Path, Rect } from 'react-native-svg';
import { usePalette } from './palette';

/** A lighthouse whose base stands at (x, y). */
export default function Lighthouse({ x, y, height }) {
  const palette = usePalette();
  return (
    <G transform={`translate(${x} ${y}) scale(${height / 100})`}>
      <Path d="M-16 0l6-72h20l6 72z" fill={palette.paper} />
      <Path d="M-14.7-16l1.3-15h26.8l1.3 15zM-12.2-46l1.2-14h22l1.2 14z" fill={palette.copper} />
      <Rect x={-7} y={-88} width={14} height={14} fill={palette.lamp} />
      <Rect x={-14} y={-76} width={28} height={5} rx={2} fill={palette.ink} />
      <Path d="M-11-87L0-100l11 13z" fill={palette.copper} />
    </G>
  );
}

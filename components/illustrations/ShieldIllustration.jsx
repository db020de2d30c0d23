import { Circle, G, Path, Rect } from 'react-native-svg';
import { usePalette } from './palette';
import Scene from './Scene';
import Spruce from './Spruce';

export default function ShieldIllustration({ size }) {
  const palette = usePalette();
  return (
    <Scene size={size} skyColor={palette.warmSky}>
      <Path d="M0 226q150-36 300 0v74H0z" fill={palette.meadow} />
      <Spruce x={258} y={228} height={84} color={palette.grass} />
      <G transform="translate(34 122) rotate(-9)">
        <Rect width={92} height={120} rx={10} fill={palette.ink} />
        <Circle cx={46} cy={48} r={36} fill={palette.metal} />
        <Circle cx={46} cy={48} r={8} fill={palette.ink} />
        <Path d="M18 104l22-38" stroke={palette.cardboard} strokeWidth={8} strokeLinecap="round" />
      </G>
      <Path
        d="M166 58l72 26v58q0 70-72 102-72-32-72-102V84z"
        fill={palette.spruce}
        stroke={palette.paper}
        strokeWidth={7}
        strokeLinejoin="round"
      />
      <Path
        d="M147 138v-14a19 19 0 0 1 38 0v14"
        fill="none"
        stroke={palette.paper}
        strokeWidth={9}
      />
      <Rect x={134} y={134} width={64} height={52} rx={10} fill={palette.sun} />
      <Path d="M166 153v14" stroke={palette.ink} strokeWidth={9} strokeLinecap="round" />
    </Scene>
  );
}

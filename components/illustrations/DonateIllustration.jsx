import { Circle, G, Path, Rect } from 'react-native-svg';
import Lighthouse from './Lighthouse';
import LogoMark from './LogoMark';
import { usePalette } from './palette';
import Scene from './Scene';
import Spruce from './Spruce';

export default function DonateIllustration({ size }) {
  const palette = usePalette();
  return (
    <Scene size={size} skyColor={palette.warmSky}>
      <Circle cx={206} cy={80} r={38} fill={palette.sun} />
      <Path d="M70 66h46M92 50h44" stroke={palette.cloud} strokeWidth={11} strokeLinecap="round" />
      <Path d="M-10 178l64-82 42 46 28-24 66 72H-10z" fill={palette.mountain} />
      <Path d="M0 180h300v90H0z" fill={palette.sea} />
      <Lighthouse x={262} y={168} height={72} />
      <Path d="M208 184q40-26 92-22v22z" fill={palette.meadow} />
      <Path d="M0 226q150-26 300 4v70H0z" fill={palette.meadow} />
      <Path d="M0 254q150-26 300 0v46H0z" fill={palette.grass} />
      <Spruce x={72} y={226} height={78} color={palette.grass} />
      <Spruce x={40} y={246} height={112} color={palette.spruce} />
      <Rect x={88} y={128} width={138} height={96} rx={10} fill={palette.ink} />
      <Rect x={96} y={136} width={122} height={79} rx={4} fill={palette.spruce} />
      <LogoMark
        transform="translate(131 149) scale(1.08)"
        treeColor={palette.paper}
        circuitColor={palette.copper}
      />
      <Path d="M72 223h170v5a10 10 0 0 1-10 10H82a10 10 0 0 1-10-10z" fill={palette.metal} />
      <G transform="translate(234 180) rotate(10)">
        <Rect width={38} height={66} rx={8} fill={palette.ink} />
        <Rect x={4} y={6} width={30} height={53} rx={4} fill={palette.paper} />
        <Path d="M19 42l-9-9a5.5 5.5 0 0 1 9-6 5.5 5.5 0 0 1 9 6z" fill={palette.copper} />
      </G>
    </Scene>
  );
}

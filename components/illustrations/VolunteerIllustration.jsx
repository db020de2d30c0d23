import { Circle, Path, Rect } from 'react-native-svg';
import LogoMark from './LogoMark';
import { usePalette } from './palette';
import Scene from './Scene';
import Spruce from './Spruce';

export default function VolunteerIllustration({ size }) {
  const palette = usePalette();
  const line = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };
  return (
    <Scene size={size} skyColor={palette.greenSky}>
      <Rect x={36} y={72} width={66} height={78} rx={8} fill={palette.sea} />
      <Spruce x={60} y={150} height={56} color={palette.spruce} />
      <Spruce x={84} y={150} height={38} color={palette.grass} />
      <Rect
        x={36}
        y={72}
        width={66}
        height={78}
        rx={8}
        stroke={palette.paper}
        strokeWidth={5}
        {...line}
      />
      <Circle
        cx={232}
        cy={92}
        r={27}
        fill={palette.paper}
        stroke={palette.copper}
        strokeWidth={6}
      />
      <Path d="M232 77v15l11 7" stroke={palette.ink} strokeWidth={4} {...line} />
      <Path d="M98 226v-36q0-44 54-44t54 44v36z" fill={palette.grass} />
      <Circle cx={152} cy={114} r={30} fill={palette.cardboard} />
      <Path d="M122 102a30 32 0 0 1 60 0z" fill={palette.copper} />
      <Circle cx={152} cy={67} r={8} fill={palette.sun} />
      <Rect x={118} y={95} width={68} height={13} rx={6} fill={palette.sun} />
      <Path
        d="M141 117v2M163 117v2M144 129q8 7 16 0"
        stroke={palette.ink}
        strokeWidth={3.5}
        {...line}
      />
      <Rect x={106} y={170} width={92} height={62} rx={7} fill={palette.ink} />
      <LogoMark
        transform="translate(136 183) scale(0.67)"
        treeColor={palette.paper}
        circuitColor={palette.copper}
      />
      <Rect x={30} y={186} width={54} height={44} rx={4} fill={palette.cardboard} />
      <Path d="M50 186h14v18H50z" fill={palette.paper} />
      <Path
        d="M222 222h48M226 211h42M221 200h44"
        stroke={palette.spruce}
        strokeWidth={8}
        {...line}
      />
      <Path d="M0 240h300v60H0z" fill={palette.deepSpruce} />
      <Path d="M0 227h300v15H0z" fill={palette.copper} />
    </Scene>
  );
}

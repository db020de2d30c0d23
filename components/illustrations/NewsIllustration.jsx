import { Circle, G, Path, Rect } from 'react-native-svg';
import { usePalette } from './palette';
import Scene from './Scene';
import Spruce from './Spruce';

export default function NewsIllustration({ size }) {
  const palette = usePalette();
  const line = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };
  return (
    <Scene size={size} skyColor={palette.blueSky}>
      <Path d="M0 196h300v104H0z" fill={palette.sea} />
      <Path d="M0 232q150-34 300 6v62H0z" fill={palette.meadow} />
      <Spruce x={54} y={244} height={86} color={palette.spruce} />
      <Spruce x={240} y={244} height={64} color={palette.grass} />
      <Rect x={98} y={62} width={106} height={210} rx={18} fill={palette.ink} />
      <Rect x={105} y={70} width={92} height={194} rx={12} fill={palette.paper} />
      <Rect x={113} y={86} width={76} height={58} rx={7} fill={palette.spruce} />
      <Circle cx={172} cy={103} r={8} fill={palette.sun} />
      <Spruce x={138} y={143} height={42} color={palette.paper} />
      <Path d="M116 159h56" stroke={palette.ink} strokeWidth={7} {...line} />
      <Path
        d="M116 174h70M116 187h48M146 212h40M146 225h26"
        stroke={palette.metal}
        strokeWidth={6}
        {...line}
      />
      <Rect x={113} y={206} width={24} height={24} rx={6} fill={palette.sun} />
      <Path d="M0 262q150-34 300 0v38H0z" fill={palette.grass} />
      <G transform="translate(30 96) rotate(-12)">
        <Rect width={56} height={40} rx={6} fill={palette.paper} />
        <Path d="M7 9l21 15L49 9" stroke={palette.copper} strokeWidth={4} {...line} />
      </G>
      <Circle cx={218} cy={86} r={30} fill={palette.copper} />
      <Path
        d="M203 95l4-6v-8a11 11 0 0 1 22 0v8l4 6zM213 98a5 5 0 0 0 10 0z"
        fill={palette.paper}
      />
    </Scene>
  );
}

import { Circle, G, Path, Rect } from 'react-native-svg';
import { usePalette } from './palette';
import Scene from './Scene';
import Spruce from './Spruce';

export default function BadgeIllustration({ size }) {
  const palette = usePalette();
  return (
    <Scene size={size} skyColor={palette.blueSky}>
      <Circle cx={240} cy={84} r={22} fill={palette.sun} />
      <Path d="M0 214q80-34 160-10t140-4v100H0z" fill={palette.meadow} />
      <Spruce x={48} y={218} height={84} color={palette.spruce} />
      <Spruce x={252} y={224} height={66} color={palette.grass} />
      <Path d="M112-6l38 72 38-72" fill="none" stroke={palette.copper} strokeWidth={11} />
      <Rect x={92} y={72} width={116} height={176} rx={14} fill={palette.paper} />
      <Path d="M92 122V86q0-14 14-14h88q14 0 14 14v36z" fill={palette.spruce} />
      <Rect x={139} y={58} width={22} height={26} rx={6} fill={palette.ink} />
      <Circle cx={150} cy={122} r={22} fill={palette.sun} stroke={palette.paper} strokeWidth={4} />
      <Circle cx={150} cy={116} r={7} fill={palette.copper} />
      <Path d="M137 135q2-9 13-9t13 9z" fill={palette.copper} />
      <Rect x={120} y={153} width={60} height={7} rx={3.5} fill={palette.metal} />
      <G fill="none" stroke={palette.ink} strokeWidth={5}>
        <Path d="M125 176h16v16h-16zM159 176h16v16h-16zM125 210h16v16h-16z" />
        <Path d="M150 180v21h-16M159 201h18M150 210v18M158 211h10v15h9M173 211h5" />
      </G>
    </Scene>
  );
}

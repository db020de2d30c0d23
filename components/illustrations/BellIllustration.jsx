import { Circle, G, Path, Rect } from 'react-native-svg';
import { usePalette } from './palette';
import Scene from './Scene';
import Spruce from './Spruce';

/** A bell buoy off a spruce island. */
export default function BellIllustration({ size }) {
  const palette = usePalette();
  return (
    <Scene size={size} skyColor={palette.blueSky}>
      <Circle cx={232} cy={84} r={24} fill={palette.sun} />
      <Path d="M-10 204q50-34 104 0z" fill={palette.meadow} />
      <Spruce x={34} y={194} height={64} color={palette.spruce} />
      <Spruce x={64} y={196} height={42} color={palette.grass} />
      <Rect y={200} width={300} height={100} fill={palette.sea} />
      <G transform="rotate(7 152 220)" strokeLinecap="round" strokeLinejoin="round">
        <Circle cx={152} cy={58} r={11} fill={palette.lamp} />
        <Path
          d="M108 206l26-132h36l26 132M129 102h46M152 102v14"
          fill="none"
          stroke={palette.copper}
          strokeWidth={8}
        />
        <Circle cx={152} cy={174} r={8} fill={palette.cardboard} />
        <Path d="M126 170q9-9 9-32a17 22 0 0 1 34 0q0 23 9 32z" fill={palette.lamp} />
        <Rect x={92} y={198} width={120} height={44} rx={12} fill={palette.copper} />
        <Rect x={92} y={211} width={120} height={9} fill={palette.paper} />
      </G>
      <Path d="M0 234q25-14 50 0t50 0t50 0t50 0t50 0t50 0v66H0z" fill={palette.sea} />
      <Path
        d="M96 260h44M160 260h30M226 222h30M50 224h22"
        stroke={palette.cloud}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </Scene>
  );
}

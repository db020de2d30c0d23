import { Path } from 'react-native-svg';
import Lighthouse from './Lighthouse';
import { usePalette } from './palette';
import Scene from './Scene';
import Spruce from './Spruce';

export default function FogIllustration({ size }) {
  const palette = usePalette();
  return (
    <Scene size={size} skyColor={palette.blueSky}>
      <Path d="M150 82L0 44v72zM150 82l150-38v72z" fill={palette.lamp} opacity={0.4} />
      <Path d="M0 212h300v88H0z" fill={palette.sea} />
      <Lighthouse x={150} y={216} height={166} />
      <Spruce x={96} y={226} height={70} color={palette.spruce} />
      <Spruce x={204} y={226} height={50} color={palette.spruce} />
      <Path d="M48 246q30-38 102-38t102 38z" fill={palette.grass} />
      <Path
        d="M14 146h74M44 168h26M196 136h70M224 158h66"
        stroke={palette.cloud}
        strokeWidth={12}
        strokeLinecap="round"
      />
      <Path
        d="M86 266h44M160 276h40"
        stroke={palette.cloud}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </Scene>
  );
}

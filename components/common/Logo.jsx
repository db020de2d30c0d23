import Svg from 'react-native-svg';
import { useAppTheme } from '../../hooks/useAppTheme';
import LogoMark from '../illustrations/LogoMark';

export default function Logo({ size = 32, isOnHeader = false }) {
  const { colors, isDark } = useAppTheme();
  const isTreeLight = isOnHeader || isDark;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <LogoMark
        treeColor={isTreeLight ? colors.onHeader : colors.primary}
        circuitColor={isTreeLight ? colors.logoCircuitOnHeader : colors.logoCircuit}
      />
    </Svg>
  );
}

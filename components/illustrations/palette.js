import { useAppTheme } from '../../hooks/useAppTheme';

const DAY_PALETTE = {
  warmSky: '#FCEBDD',
  greenSky: '#DDF3E8',
  blueSky: '#E0EEFB',
  sun: '#F4B183',
  mountain: '#C9E4DA',
  sea: '#BBDCF3',
  meadow: '#A7E3C7',
  grass: '#10A06F',
  spruce: '#047857',
  deepSpruce: '#065F46',
  copper: '#C2622D',
  cardboard: '#E39A68',
  ink: '#10231C',
  metal: '#DFE7E3',
  paper: '#FFFFFF',
  cloud: '#FFFFFF',
  lamp: '#F8D27A',
};

const NIGHT_PALETTE = {
  ...DAY_PALETTE,
  warmSky: '#3D2E26',
  greenSky: '#153A2C',
  blueSky: '#1B3348',
  mountain: '#35564B',
  sea: '#2B5578',
  meadow: '#22624A',
  grass: '#0F8A61',
  spruce: '#0A7052',
  ink: '#08110D',
  cloud: '#56707F',
};

export function usePalette() {
  return useAppTheme().isDark ? NIGHT_PALETTE : DAY_PALETTE;
}

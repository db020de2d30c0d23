import { Image } from 'expo-image';

const THUMBNAILS = {
  Default: require('../../assets/icons/thumbnails/default.webp'),
  Circuit: require('../../assets/icons/thumbnails/circuit.webp'),
  Retro: require('../../assets/icons/thumbnails/retro.webp'),
  Floppy: require('../../assets/icons/thumbnails/floppy.webp'),
  Spring: require('../../assets/icons/thumbnails/spring.webp'),
  Summer: require('../../assets/icons/thumbnails/summer.webp'),
  Autumn: require('../../assets/icons/thumbnails/autumn.webp'),
  Winter: require('../../assets/icons/thumbnails/winter.webp'),
  MaineFlag: require('../../assets/icons/thumbnails/maine-flag.webp'),
  Lighthouse: require('../../assets/icons/thumbnails/lighthouse.webp'),
  Lobster: require('../../assets/icons/thumbnails/lobster.webp'),
  Blueberry: require('../../assets/icons/thumbnails/blueberry.webp'),
  Moose: require('../../assets/icons/thumbnails/moose.webp'),
  Puffin: require('../../assets/icons/thumbnails/puffin.webp'),
  Chickadee: require('../../assets/icons/thumbnails/chickadee.webp'),
  Katahdin: require('../../assets/icons/thumbnails/katahdin.webp'),
  Aurora: require('../../assets/icons/thumbnails/aurora.webp'),
};

export const ICON_CORNER_RATIO = 0.225;

export default function AppIconImage({ iconId, size }) {
  const style = { width: size, height: size, borderRadius: size * ICON_CORNER_RATIO };
  return <Image aria-hidden alt="" source={THUMBNAILS[iconId]} style={style} />;
}

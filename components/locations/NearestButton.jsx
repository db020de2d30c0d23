import FloatingMapButton from './FloatingMapButton';

export default function NearestButton({ browser }) {
  const isDenied = browser.positionProblem === 'denied';
  return (
    <FloatingMapButton
      icon={isDenied ? 'crosshairs-off' : 'crosshairs-gps'}
      label="Nearest"
      disabled={isDenied}
      isBusy={browser.isFindingNearest}
      onPress={browser.selectNearest}
    />
  );
}

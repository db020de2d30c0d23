import { fireEvent, render, screen } from '@testing-library/react-native';
import { map } from '../../services/device/map';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function MockMapView({ ref, ...mapProps }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="map" {...mapProps} />;
  }
  return { __esModule: true, default: MockMapView, Marker: View, PROVIDER_GOOGLE: 'google' };
});

const PIN = {
  id: 'site-1',
  lat: 43.66,
  lng: -70.26,
  label: 'Bayside, open',
  isOpen: true,
  isSelected: false,
};

function renderReadyMap(props) {
  render(
    <map.MapView
      pins={[PIN]}
      renderPin={() => null}
      focus={null}
      userPosition={null}
      insets={{ top: 0, bottom: 0 }}
      {...props}
    />,
  );
  fireEvent(screen.getByTestId('map'), 'mapReady');
}

describe('map adapter', () => {
  it('is unavailable in a build with no Maps key', () => {
    expect(map.isAvailable).toBe(false);
  });

  it('uses the Google provider', () => {
    renderReadyMap();

    expect(screen.getByTestId('map')).toHaveProp('provider', 'google');
  });

  it('moves the camera to the focus once the map is ready', () => {
    renderReadyMap({ focus: PIN });

    expect(mockAnimateToRegion.mock.lastCall[0]).toMatchObject({
      latitude: 43.66,
      longitude: -70.26,
    });
  });

  it("reports a pressed marker's id", () => {
    const onPinPress = jest.fn();
    renderReadyMap({ onPinPress });

    fireEvent.press(screen.getByLabelText('Bayside, open'));

    expect(onPinPress).toHaveBeenCalledWith('site-1');
  });
});

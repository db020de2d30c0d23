import FakeMapView from './map/FakeMapView';

export function createFakeMap(deviceState) {
  return { isAvailable: deviceState.getState().hasMapsKey ?? true, MapView: FakeMapView };
}

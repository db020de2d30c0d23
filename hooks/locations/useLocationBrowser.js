import { findNearestLocation, getDonationStatus, sortByDistance } from '@respruce/rules';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { matchesLocation } from '../../utils/locationSearch';
import { useNow } from '../useNow';
import { usePermission } from '../usePermission';
import { usePosition, useRequestPosition } from '../usePosition';
import { useTownPosition } from './useTownPosition';

/** Owns the Drop-off tab's search, filter and selection. */
export function useLocationBrowser(allLocations) {
  const now = useNow();
  const position = usePosition();
  const requestPosition = useRequestPosition();
  const { status: permissionStatus } = usePermission('geolocation');
  const [searchText, setSearchText] = useState('');
  const [isOpenOnly, setIsOpenOnly] = useState(false);
  // A new object for each choice, so that choosing the same site again recenters the map.
  const [choice, setChoice] = useState(null);

  const openIds = useMemo(
    () =>
      allLocations
        .filter((location) => getDonationStatus(location, now).isOpen)
        .map(({ id }) => id),
    [allLocations, now],
  );
  const matches = allLocations.filter((location) => matchesLocation(location, searchText));
  // A town with no site of its own lists the sites closest to it.
  const townPosition = useTownPosition(matches.length === 0 ? searchText.trim() : '');
  const candidates = townPosition ? allLocations : matches;
  const sortOrigin = townPosition ?? position;
  const locations = (sortOrigin ? sortByDistance(candidates, sortOrigin) : candidates).filter(
    ({ id }) => !isOpenOnly || openIds.includes(id),
  );

  const chosenLocation = locations.find(({ id }) => id === choice?.id);
  const selectedLocation = chosenLocation ?? locations[0];
  const showsWholeState = !chosenLocation && !position && !searchText;

  function clearFilters() {
    setSearchText('');
    setIsOpenOnly(false);
  }

  const nearestSearch = useMutation({
    mutationFn: async () => position ?? (await requestPosition()).position,
    onSuccess(origin) {
      if (!origin) return;
      clearFilters();
      setChoice({ id: findNearestLocation(allLocations, origin, new Date()).id });
    },
  });

  function getPositionProblem() {
    if (permissionStatus === 'denied') return 'denied';
    return nearestSearch.data === null && !position ? 'unavailable' : null;
  }

  return {
    locations,
    openIds,
    position,
    selectedLocation,
    choice,
    showsWholeState,
    selectLocation: (id) => setChoice({ id }),
    searchText,
    isShowingNearbySites: Boolean(townPosition),
    setSearchText(text) {
      setSearchText(text);
      setChoice(null);
    },
    isOpenOnly,
    setIsOpenOnly,
    clearFilters,
    selectNearest: nearestSearch.mutate,
    isFindingNearest: nearestSearch.isPending,
    positionProblem: getPositionProblem(),
  };
}

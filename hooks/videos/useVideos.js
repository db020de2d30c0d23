import { getVideo, listVideos } from '../../services/api/videos';
import { useListItemQuery } from '../useListItemQuery';
import { usePagedQuery } from '../usePagedQuery';

const VIDEOS_QUERY_KEY = ['videos'];

export function useVideos() {
  return usePagedQuery({ queryKey: VIDEOS_QUERY_KEY, fetchPage: listVideos });
}

export function useVideo(id) {
  return useListItemQuery({ listQueryKey: VIDEOS_QUERY_KEY, id, fetchItem: getVideo });
}

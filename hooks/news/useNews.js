import { getNewsPost, listNewsPosts } from '../../services/api/news';
import { useListItemQuery } from '../useListItemQuery';
import { usePagedQuery } from '../usePagedQuery';

const NEWS_QUERY_KEY = ['news'];

export function useNewsPosts() {
  return usePagedQuery({ queryKey: NEWS_QUERY_KEY, fetchPage: listNewsPosts });
}

export function useNewsPost(id) {
  return useListItemQuery({ listQueryKey: NEWS_QUERY_KEY, id, fetchItem: getNewsPost });
}

import AboutScreen from '../../screens/about/AboutScreen';
import EventsScreen from '../../screens/events/EventsScreen';
import NewsPostScreen from '../../screens/news/NewsPostScreen';
import NewsScreen from '../../screens/news/NewsScreen';

export const contentRoutes = [
  { name: 'About', component: AboutScreen, path: 'about' },
  { name: 'Events', component: EventsScreen, path: 'events' },
  { name: 'News', component: NewsScreen, path: 'news' },
  { name: 'NewsPost', component: NewsPostScreen, path: 'news/:id' },
];

import AboutScreen from '../../screens/about/AboutScreen';
import EventsScreen from '../../screens/events/EventsScreen';
import NewsPostScreen from '../../screens/news/NewsPostScreen';
import NewsScreen from '../../screens/news/NewsScreen';
import NewsletterReaderScreen from '../../screens/newsletters/NewsletterReaderScreen';
import NewslettersScreen from '../../screens/newsletters/NewslettersScreen';
import FunFindsScreen from '../../screens/videos/FunFindsScreen';
import VideoScreen from '../../screens/videos/VideoScreen';

export const contentRoutes = [
  { name: 'About', component: AboutScreen, path: 'about' },
  { name: 'Events', component: EventsScreen, path: 'events' },
  { name: 'FunFinds', component: FunFindsScreen, path: 'fun-finds' },
  { name: 'News', component: NewsScreen, path: 'news' },
  { name: 'NewsPost', component: NewsPostScreen, path: 'news/:id' },
  { name: 'Newsletters', component: NewslettersScreen, path: 'newsletters' },
  { name: 'NewsletterReader', component: NewsletterReaderScreen, path: 'newsletters/:id' },
  { name: 'Video', component: VideoScreen, path: 'fun-finds/:id' },
];

import AskScreen from '../../screens/assistant/AskScreen';

export const assistantRoutes = [{ name: 'Ask', component: AskScreen, path: 'ask' }];

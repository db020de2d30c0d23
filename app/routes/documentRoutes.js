import HoursLetterScreen from '../../screens/documents/HoursLetterScreen';

export const documentRoutes = [
  {
    name: 'HoursLetter',
    component: HoursLetterScreen,
    path: 'hours-letter',
    requiresSession: true,
  },
];

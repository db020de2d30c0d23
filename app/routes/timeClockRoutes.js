import CorrectionRequestScreen from '../../screens/timeClock/CorrectionRequestScreen';
import CorrectionsScreen from '../../screens/timeClock/CorrectionsScreen';
import ShiftHistoryScreen from '../../screens/timeClock/ShiftHistoryScreen';

export const timeClockRoutes = [
  { name: 'ShiftHistory', component: ShiftHistoryScreen, path: 'shifts', requiresSession: true },
  { name: 'Corrections', component: CorrectionsScreen, path: 'corrections', requiresSession: true },
  { name: 'CorrectionRequest', component: CorrectionRequestScreen, requiresSession: true },
];

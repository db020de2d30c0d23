import { Screen } from '../../components/common';

export default function TimeClockScreen() {
  return <Screen title="Time clock" />;
}

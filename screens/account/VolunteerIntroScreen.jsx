import { Screen } from '../../components/common';

export default function VolunteerIntroScreen() {
  return <Screen title="Volunteer" />;
}

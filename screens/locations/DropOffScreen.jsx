import { Screen } from '../../components/common';

export default function DropOffScreen() {
  return <Screen title="Drop-off" />;
}

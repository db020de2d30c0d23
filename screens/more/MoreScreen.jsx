import { Screen } from '../../components/common';

export default function MoreScreen() {
  return <Screen title="More" />;
}

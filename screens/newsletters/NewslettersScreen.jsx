import { Screen } from '../../components/common';

export default function NewslettersScreen() {
  return <Screen title="Newsletters" />;
}

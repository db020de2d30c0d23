import { useNavigation } from '@react-navigation/native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon, ListRow, RowGroup } from '../ui';

export default function DataSecurityLink() {
  const navigation = useNavigation();
  const { fill, text } = useAppTheme().tints.copper;
  return (
    <RowGroup style={{ backgroundColor: fill, borderColor: fill }}>
      <ListRow
        leading={<Icon name="shield-lock-outline" size={32} color={text} />}
        title="What happens to my data?"
        subtitle="Every drive is wiped or destroyed."
        onPress={() => navigation.navigate('DataSecurity')}
      />
    </RowGroup>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useSessionUser } from '../../hooks/useSession';
import { ListRow, RowGroup, SectionTitle } from '../ui';

/** A titled group of links. `summaries` maps a route name to text that replaces its subtitle. */
export default function MenuSection({ title, rows, summaries = {} }) {
  const navigation = useNavigation();
  const user = useSessionUser();
  const visibleRows = rows.filter((row) => user || !row.requiresSession);
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <RowGroup>
        {visibleRows.map((row) => (
          <ListRow
            key={row.routeName}
            icon={row.icon}
            tint={row.tint}
            title={row.title}
            subtitle={summaries[row.routeName] || row.subtitle}
            onPress={() => navigation.navigate(row.routeName)}
          />
        ))}
      </RowGroup>
    </>
  );
}

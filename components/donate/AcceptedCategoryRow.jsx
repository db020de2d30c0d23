import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { ListRow, Notice } from '../ui';

export default function AcceptedCategoryRow({ category, tint }) {
  const [isNoteVisible, setIsNoteVisible] = useState(false);
  const rowProps = { icon: category.icon, tint, title: category.name, subtitle: category.summary };

  if (category.status === 'accepted') {
    return <ListRow accessible {...rowProps} status={{ label: 'Accepted' }} />;
  }
  return (
    <View>
      <ListRow
        {...rowProps}
        aria-expanded={isNoteVisible}
        onPress={() => setIsNoteVisible(!isNoteVisible)}
        status={{ label: isNoteVisible ? 'Hide note' : 'See note', tint: 'warning' }}
      />
      {isNoteVisible && (
        <View style={styles.note}>
          <Notice
            tint="warning"
            icon="information-outline"
            title="Accepted, with a note"
            message={category.note}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingBottom: spacing.md },
});

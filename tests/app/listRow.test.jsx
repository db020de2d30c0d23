import { renderAsync, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { ListRow } from '../../components/ui';

test.each([
  [1, 2],
  [2, 1],
])(
  'at font scale %d, a row with a status has %d column(s)',
  async (fontScale, expectedColumnCount) => {
    Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });

    await renderAsync(<ListRow title="Laptops" status={{ label: 'Accepted' }} />);

    expect(screen.toJSON().children).toHaveLength(expectedColumnCount);
  },
);

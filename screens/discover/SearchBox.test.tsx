import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import SearchBox from './SearchBox';

it.each([
  { fontScale: 1, expectedPlaceholder: 'Search vendors' },
  { fontScale: 2, expectedPlaceholder: 'Search' },
])(
  'shows "$expectedPlaceholder" at font scale $fontScale',
  ({ fontScale, expectedPlaceholder }) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
    render(<SearchBox value="" onChange={jest.fn()} />);
    expect(screen.getByLabelText('Search vendors')).toHaveProp('placeholder', expectedPlaceholder);
  },
);

export const CUISINE_LABELS = {
  burgers: 'Burgers',
  pizza: 'Pizza',
  mexican: 'Mexican',
  indian: 'Indian',
  caribbean: 'Caribbean',
  middle_eastern: 'Middle Eastern',
  chinese: 'Chinese',
  thai: 'Thai',
  vietnamese: 'Vietnamese',
  japanese: 'Japanese',
  korean: 'Korean',
  african: 'African',
  greek: 'Greek',
  italian: 'Italian',
  british: 'British',
  barbecue: 'Barbecue',
  chicken: 'Chicken',
  seafood: 'Seafood',
  vegan: 'Vegan',
  bakery: 'Bakery',
  desserts: 'Desserts',
  coffee: 'Coffee',
  other: 'Something else',
} as const;

export type Cuisine = keyof typeof CUISINE_LABELS;

export const CUISINES = Object.keys(CUISINE_LABELS) as Cuisine[];

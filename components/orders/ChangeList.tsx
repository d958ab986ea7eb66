import { View } from 'react-native';
import type { Allergen } from '@trundle/shared/allergens';
import type { BasketChange } from '../../store/basketRules';
import RowGroup from '../RowGroup';
import Text from '../Text';
import AllergenChange from './AllergenChange';
import { describeChange } from './describeChange';
import WasNow from './WasNow';

interface Props {
  changes: readonly BasketChange[];
  avoided?: readonly Allergen[];
}

/** What has changed since the customer chose, old beside new. Allergens come first. */
export default function ChangeList({ changes, avoided = [] }: Props) {
  const ordered = [...changes].sort(
    (a, b) => Number(b.kind === 'allergens') - Number(a.kind === 'allergens'),
  );
  return (
    <RowGroup>
      {ordered.map((change, index) => {
        const { title, detail, was, now } = describeChange(change);
        return (
          <View key={index} className="gap-2 py-3">
            <View>
              <Text variant="strong">{title}</Text>
              {!!detail && (
                <Text variant="small" tone="body">
                  {detail}
                </Text>
              )}
            </View>
            {change.kind === 'allergens' && (
              <AllergenChange was={change.was} now={change.now} avoided={avoided} />
            )}
            {!!was && (
              <WasNow
                was={<Text tone="muted">{was}</Text>}
                now={<Text variant="strong">{now}</Text>}
              />
            )}
          </View>
        );
      })}
    </RowGroup>
  );
}

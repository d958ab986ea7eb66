import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import { View } from 'react-native';
import { hasClash, type Allergen } from '@trundle/shared/allergens';
import type { AllergenCorrection, OrderLine } from '@trundle/shared/api/orders';
import { formatDate, formatTime } from '@trundle/shared/londonTime';
import { correctedAllergens } from '@trundle/shared/orderLines';
import AllergenTags from '../allergens/AllergenTags';
import Fact from '../Fact';
import Text from '../Text';
import LineSummary from './LineSummary';

const ADDED = { contains: 'Also contains', mayContain: 'May also contain' };

function Correction({ added, at, avoided }: AllergenCorrection & Pick<Props, 'avoided'>) {
  return (
    <View className="gap-1.5 rounded-field border-2 border-chilli p-3">
      <Text variant="label" tone="chilli">
        Corrected at {formatTime(at)} on {formatDate(at)}
      </Text>
      <AllergenTags info={added} labels={ADDED} avoided={avoided} />
    </View>
  );
}

interface Props {
  lines: OrderLine[];
  corrections?: AllergenCorrection[];
  avoided?: readonly Allergen[];
  /** Said of each line that has an `avoided` allergen, corrections included. */
  clashLabel?: string;
}

/** An order's lines as they were frozen, each with any correction beside the original. */
export default function OrderLines({ lines, corrections = [], avoided, clashLabel }: Props) {
  const clashes = correctedAllergens({ lines, corrections }).map(info =>
    hasClash(info, avoided ?? []),
  );
  return (
    <View>
      {lines.map((line, index) => (
        <View key={index} className={index > 0 ? 'border-t border-rule' : undefined}>
          <LineSummary line={line} avoided={avoided}>
            {corrections
              .filter(each => each.lineIndex === index)
              .map((each, position) => (
                <Correction key={position} {...each} avoided={avoided} />
              ))}
            {!!clashLabel && clashes[index] && (
              <Fact icon={OctagonAlert} tone="chilli">
                {clashLabel}
              </Fact>
            )}
          </LineSummary>
        </View>
      ))}
    </View>
  );
}

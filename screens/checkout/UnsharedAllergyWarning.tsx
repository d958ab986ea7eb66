import { useWatch } from 'react-hook-form';
import { listAllergens } from '@trundle/shared/allergenWords';
import Banner from '../../components/Banner';
import type { AnswersForm } from './useAnswers';

interface Props {
  form: AnswersForm;
  vendorName: string;
}

/** Lists the allergy information that the form holds but will not send. */
export default function UnsharedAllergyWarning({ form: { control }, vendorName }: Props) {
  const [allergens, details] = useWatch({
    control,
    name: ['allergy.allergens', 'allergy.details'],
  });
  const unsharedText = [listAllergens(allergens), details.trim()].filter(Boolean).join(', ');
  if (!unsharedText) return null;
  return <Banner tone="amber" title={`${vendorName} won't be told about: ${unsharedText}`} />;
}

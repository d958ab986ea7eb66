import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { DishWarning } from '../../utils/dishWarnings';
import Fact from '../Fact';

const SEVERITY_STYLES = {
  clash: { icon: OctagonAlert, tone: 'chilli' },
  caution: { icon: TriangleAlert, tone: 'amber' },
  info: { icon: Info, tone: 'muted' },
} as const;

export default function DishWarnings({ warnings }: { warnings: DishWarning[] }) {
  return warnings.map(({ severity, message }, index) => (
    <Fact key={index} {...SEVERITY_STYLES[severity]}>
      {message}
    </Fact>
  ));
}

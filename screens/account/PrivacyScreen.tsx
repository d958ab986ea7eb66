import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Text from '../../components/Text';
import type { ScreenProps } from '../../navigation/types';
import { DATA_CREDITS, PRIVACY_NOTICE } from './privacyNotice';

const Paragraphs = ({ of }: { of: Record<string, string> }) => (
  <RowGroup>
    {Object.entries(of).map(([title, words]) => (
      <Row key={title} title={title}>
        <Text>{words}</Text>
      </Row>
    ))}
  </RowGroup>
);

export default function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  return (
    <Screen title="Privacy and credits">
      <Section
        title="Your data"
        action={{ label: 'Delete my data', onPress: () => navigation.navigate('DeleteData') }}
      >
        <Paragraphs of={PRIVACY_NOTICE} />
      </Section>
      <Section title="Credits">
        <Paragraphs of={DATA_CREDITS} />
      </Section>
    </Screen>
  );
}

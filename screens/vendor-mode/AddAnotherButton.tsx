import Button from '../../components/Button';

interface Props {
  submission: { busy: boolean; submitAndAddAnother(): void };
}

export default function AddAnotherButton({ submission }: Props) {
  return (
    <Button
      label="Save, add another"
      look="secondary"
      inert={submission.busy}
      onPress={submission.submitAndAddAnother}
      className="grow"
    />
  );
}
